import {StyleSheet} from 'react-native';
import Banner from 'common/display/Banner';
import {useLayout} from 'common/hooks/useLayout';
import Screen from 'common/layout/Screen';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import {splitText} from 'localization/split';
import {useOrderTitle} from 'store/hooks';
import {spacing} from 'theme';
import ScreenHeader from 'widgets/page/ScreenHeader';

/** The page around the bills. A `bar` takes the place of the status and the actions. */
export default function SplitFrame({
  order,
  backTitle,
  onBack,
  tabs,
  status,
  actions,
  bar,
  children,
}) {
  const {isPhone} = useLayout();
  const titleOf = useOrderTitle();
  return (
    <Screen>
      <ScreenHeader
        title={splitText.title(titleOf(order))}
        backTitle={backTitle}
        onBack={onBack}>
        {!isPhone && tabs}
      </ScreenHeader>
      {isPhone && tabs}
      {children}
      {bar || (
        <Box style={[styles.footer, !isPhone && styles.wideFooter]}>
          <Banner {...status} style={styles.status} />
          <Row>{actions}</Row>
        </Box>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.sm},
  wideFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  status: {flexShrink: 1},
});
