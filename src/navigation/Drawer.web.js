import {useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {
  createNavigatorFactory,
  DrawerRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import Box from 'common/primitives/Box';
import Touchable from 'common/primitives/Touchable';
import {isDrawerOpen} from './drawerState';
import {ROUTES} from './routes';

/**
 * The drawer's router under a view of our own. The library's would hide a kept screen with
 * `display: none`, after which the browser has to style and lay it out again.
 */
function Navigator({drawerContent, ...props}) {
  const {state, descriptors, navigation, render} = useNavigationBuilder(
    DrawerRouter,
    props,
  );
  const {options} = descriptors[state.routes[state.index].key];
  const rail = drawerContent({state, navigation});
  const isBeside = options.drawerType === 'permanent';
  const isOver = !isBeside && isDrawerOpen(state);
  return render(
    <Box style={styles.frame}>
      {isBeside && <Box style={options.drawerStyle}>{rail}</Box>}
      <Box inert={isOver} style={styles.frame}>
        <Scenes state={state} descriptors={descriptors} />
      </Box>
      {isOver && (
        <Slider options={options} onClose={() => navigation.closeDrawer()}>
          {rail}
        </Slider>
      )}
    </Box>,
  );
}

function Scenes({state, descriptors}) {
  // The kept screens are rendered in the background, once the first screen is painted.
  const hasTime = useDeferredValue(true, false);
  return state.routes.map(({key, name}, index) => {
    const isInSight = index === state.index;
    return (
      (isInSight || (hasTime && ROUTES[name].kept)) && (
        <Box key={key} data-in-sight={isInSight} style={styles.scene}>
          {descriptors[key].render()}
        </Box>
      )
    );
  });
}

function Slider({options, onClose, children}) {
  useHardwareKeys({Escape: onClose});
  return (
    <Box style={[StyleSheet.absoluteFill, styles.row]}>
      <Touchable
        label={options.overlayAccessibilityLabel}
        onPress={onClose}
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: options.overlayColor},
        ]}
      />
      <Box style={[options.drawerStyle, styles.sliding]}>{children}</Box>
    </Box>
  );
}

export const Drawer = createNavigatorFactory(Navigator)();

const styles = StyleSheet.create({
  frame: {position: 'relative', flex: 1, flexDirection: 'row'},
  row: {flexDirection: 'row'},
  scene: {...StyleSheet.absoluteFillObject, contain: 'strict'},
  sliding: {
    position: 'relative',
    animationDuration: '150ms',
    animationKeyframes: {from: {transform: 'translateX(-100%)'}},
  },
});
