import {createContext, memo, useContext} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import {commonText} from 'localization/common';
import {colors, radii, spacing} from 'theme';
import Box from './Box';
import Heading from './Heading';
import IconButton from './IconButton';
import {LayerContext, useIsOnTop, useNewLayer} from './layers';
import Overlays from './Overlays';
import Row from './Row';
import Scroller from './Scroller';
import {InSightContext} from './shellContexts';
import Touchable from './Touchable';
import {useHardwareKeys} from './useHardwareKeys';
import {useLayout} from './useLayout';
import {useLeaveGuard} from './useLeaveGuard';

const AT_ONCE = {from: {opacity: 1}, to: {opacity: 1}};

// Carries a sheet's props past its modal, which need not be drawn again at each tap inside it.
const PanelContext = createContext(null);

/**
 * A dialog that is open while it is mounted. One opened from another sheet
 * must be among that sheet's children, or iOS will not show it. While it
 * `hasWork` that is not saved, it asks before it closes.
 */
export default function Sheet(props) {
  return useContext(InSightContext) ? <OpenSheet {...props} /> : null;
}

function OpenSheet({hasWork, onClose, ...props}) {
  const layer = useNewLayer();
  const guard = useLeaveGuard(hasWork);
  const close = useLatestCallback(() => guard(onClose));
  return (
    <LayerContext value={layer}>
      <PanelContext value={props}>
        <Dialog title={props.title} onClose={close} />
      </PanelContext>
    </LayerContext>
  );
}

const Dialog = memo(({title, onClose}) => {
  // A phone's screen reader keeps to the topmost modal by itself.
  const isHidden = !useIsOnTop() && Platform.OS === 'web';
  return (
    <Modal
      isVisible
      aria-label={title}
      aria-hidden={isHidden}
      hasBackdrop={false}
      animationIn={AT_ONCE}
      animationInTiming={1}
      statusBarTranslucent
      onBackButtonPress={onClose}
      style={styles.modal}>
      <Stage onClose={onClose}>
        <PanelContext.Consumer>
          {props => <Panel {...props} onClose={onClose} />}
        </PanelContext.Consumer>
      </Stage>
      <Overlays />
    </Modal>
  );
});

function Stage({onClose, children}) {
  const {isPhone} = useLayout();
  const {top} = useSafeAreaInsets();
  const isOnTop = useIsOnTop();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, isOnTop && styles.dimmed]}>
      <View
        tabIndex={-1}
        style={[
          styles.stage,
          isPhone ? styles.atBottom : styles.centred,
          {paddingTop: top + spacing.xl},
        ]}>
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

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
    : widths[size];
  return (
    <Box style={[styles.panel, shape, tall && styles.tall]}>
      <Row style={styles.header}>
        <Heading title={title} subtitle={subtitle} level={2} lines={3} />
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
  modal: {margin: 0},
  backdrop: {flex: 1},
  dimmed: {backgroundColor: colors.backdrop},
  stage: {flex: 1, outlineWidth: 0, outlineStyle: 'solid'},
  atBottom: {justifyContent: 'flex-end'},
  centred: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xl,
  },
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
