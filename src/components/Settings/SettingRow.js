import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import IconButton from 'common/controls/IconButton';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {useTextScale} from 'common/primitives/textSize';
import {settingsText} from 'localization/settings';
import {selectIsPaired} from 'store/session/selectors';
import {selectOnline} from 'store/sync/selectors';
import {colors, spacing} from 'theme';
import {editorFor} from './editors';
import SettingWords from './SettingWords';
import UnmetNeed from './UnmetNeed';
import {useSettingEdit} from './useSettingEdit';

const WIDEST_BESIDE_WHEN_NARROW = 100;

function SettingRow({
  setting,
  isChanged,
  isMarked,
  isNarrow,
  onShow,
  onChange,
}) {
  const edit = useSettingEdit(setting, onChange);
  const disabled = useSelector(
    state =>
      setting.scope === 'outlet' &&
      (selectIsPaired(state) || !selectOnline(state)),
  );
  const scale = useTextScale();
  const {Editor, width = 0, isWide} = editorFor(setting);
  const isBelow =
    isWide || (isNarrow && width * scale > WIDEST_BESIDE_WHEN_NARROW);
  const editor = <Editor setting={setting} edit={edit} disabled={disabled} />;

  return (
    <Box
      role="group"
      aria-label={setting.label}
      style={[styles.row, isMarked && styles.marked]}>
      <Row>
        <SettingWords setting={setting} isChanged={isChanged} />
        {isChanged ? (
          <IconButton
            icon="rotate-ccw"
            variant="plain"
            label={settingsText.reset(setting.label)}
            disabled={disabled}
            onPress={edit.reset}
          />
        ) : null}
        {isBelow ? null : (
          <Box style={width > 0 && {width: width * scale}}>{editor}</Box>
        )}
      </Row>
      {isBelow ? editor : null}
      {edit.error ? (
        <Text role="alert" variant="small" tone="red">
          {edit.error}
        </Text>
      ) : null}
      <UnmetNeed setting={setting} onShow={onShow} />
    </Box>
  );
}

export default memo(SettingRow);

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  marked: {backgroundColor: colors.accentWash},
});
