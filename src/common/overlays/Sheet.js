import {createContext, memo, useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import IconButton from 'common/controls/IconButton';
import Heading from 'common/display/Heading';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import {useLayout} from 'common/hooks/useLayout';
import {InSightContext} from 'common/layout/shellContexts';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Scroller from 'common/primitives/Scroller';
import Touchable from 'common/primitives/Touchable';
import {commonText} from 'localization/common';
import {colors, radii, spacing} from 'theme';
import {
  LayerContext,
  PromptsContext,
  useIsLayerOnTop,
  useIsOnTop,
  useNewLayer,
} from './layers';
import PromptPlace from './PromptPlace';
import SheetWindow from './SheetWindow';
import ToastPlace from './ToastPlace';
import {useLeaveGuard} from './useLeaveGuard';

// The props reach the Panel by context, so that a tap in the sheet does not render its Stage again.
const PanelContext = createContext(null);

/**
 * A dialog that is open while it is mounted. One opened from another sheet
 * must be among that sheet's children, to share its modal. While it
 * `hasWork` that is not saved, it asks before it closes.
 */
export default function Sheet(props) {
  return useContext(InSightContext) ? <OpenSheet {...props} /> : null;
}

function OpenSheet({hasWork, onClose, ...props}) {
  const layer = useNewLayer();
  const guard = useLeaveGuard(hasWork);
  const close = useLatestCallback(() => guard(onClose));
  const prompts = useContext(PromptsContext);
  const isCovered = !useIsLayerOnTop(layer);
  // The providers go inside SheetWindow, which may render its children in another sheet's modal.
  return (
    <SheetWindow
      level={layer.level}
      title={props.title}
      isCovered={isCovered}
      onClose={close}>
      <LayerContext value={layer}>
        <PromptsContext value={prompts}>
          <PanelContext value={props}>
            <Stage tall={props.tall} onClose={close} />
          </PanelContext>
        </PromptsContext>
      </LayerContext>
    </SheetWindow>
  );
}

const Stage = memo(({tall, onClose}) => {
  const {isPhone} = useLayout();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isOnTop = useIsOnTop();
  const margin = [styles.margin, !tall && styles.tall];
  const clearOfBars = {
    paddingTop: top,
    paddingBottom: isPhone ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, isOnTop && styles.dimmed]}>
      <View tabIndex={-1} style={[styles.stage, clearOfBars]}>
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={margin}>
          <ToastPlace kind="overSheet" />
        </View>
        <ToastPlace kind="row" />
        <PanelContext.Consumer>
          {props => <Panel {...props} onClose={onClose} />}
        </PanelContext.Consumer>
        {!isPhone && <View style={margin} />}
      </View>
      <PromptPlace />
    </KeyboardAvoidingView>
  );
});

function Panel({
  title,
  subtitle,
  headerRight,
  onClose,
  onSubmit,
  footer,
  scroll = true,
  size = 'medium',
  tall,
  children,
}) {
  const {isPhone} = useLayout();
  const {bottom} = useSafeAreaInsets();
  useHardwareKeys({Enter: onSubmit});
  const shape = isPhone
    ? [styles.phonePanel, {paddingBottom: bottom}]
    : [styles.centred, widths[size]];
  return (
    <Box style={[styles.panel, shape, tall && styles.tall]}>
      <Row style={styles.header}>
        <Heading {...{title, subtitle}} level={2} lines={3} takesToasts />
        {headerRight}
        <IconButton icon="x" label={commonText.close} onPress={onClose} />
      </Row>
      {scroll ? (
        <Scroller
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}>
          {children}
        </Scroller>
      ) : (
        <Box style={[styles.body, styles.fixedBody]}>{children}</Box>
      )}
      {footer ? <Box style={styles.footer}>{footer}</Box> : null}
    </Box>
  );
}

const widths = StyleSheet.create({
  small: {width: 440},
  medium: {width: '50%', minWidth: 520},
  large: {width: '80%', maxWidth: 1040},
});

const styles = StyleSheet.create({
  backdrop: {flex: 1},
  dimmed: {backgroundColor: colors.backdrop},
  stage: {flex: 1, outlineWidth: 0, outlineStyle: 'solid'},
  margin: {minHeight: spacing.xl, pointerEvents: 'box-none'},
  centred: {alignSelf: 'center'},
  panel: {
    position: 'relative',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  phonePanel: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  tall: {flexGrow: 1},
  header: {padding: spacing.lg, paddingBottom: spacing.sm},
  body: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  fixedBody: {flexGrow: 1, flexShrink: 1},
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
