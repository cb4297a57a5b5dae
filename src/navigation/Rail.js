import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import mapValues from 'lodash/mapValues.js';
import {useLayout} from 'common/hooks/useLayout';
import Box from 'common/primitives/Box';
import Scroller from 'common/primitives/Scroller';
import Text from 'common/primitives/Text';
import {navigationText} from 'localization/navigation';
import {selectStaff} from 'store/session/selectors';
import {staffLeft} from 'store/session/slice';
import {colors, spacing} from 'theme';
import {leaveByRail} from 'widgets/page/railGuard';
import {version} from '../../package.json';
import {isDrawerOpen} from './drawerState';
import RailItem from './RailItem';
import {ROUTES} from './routes';

const selectCounts = state =>
  mapValues(ROUTES, ({selectCount}) => selectCount?.(state));

export default function Rail({state, navigation}) {
  const {isPhone} = useLayout();
  const {top, bottom, left} = useSafeAreaInsets();
  const counts = useSelector(selectCounts, shallowEqual);
  const open = useCallback(
    name => {
      leaveByRail(navigation, () => navigation.navigate(name));
      navigation.closeDrawer();
    },
    [navigation],
  );

  // A closed drawer is only off the screen, where a keyboard would still reach it.
  if (isPhone && !isDrawerOpen(state)) {
    return null;
  }
  const shown = state.routes[state.index].name;
  const names = state.routeNames.filter(
    name => ROUTES[name].icon && (counts[name] !== 0 || name === shown),
  );
  return (
    <Box
      role="navigation"
      aria-label={navigationText.rail}
      style={[
        styles.rail,
        {marginTop: top, marginBottom: bottom, marginLeft: left},
      ]}>
      <Scroller
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.items}>
        {names.map(name => (
          <RailItem
            key={name}
            name={name}
            icon={ROUTES[name].icon}
            title={ROUTES[name].title}
            count={counts[name]}
            isCurrent={name === (ROUTES[shown].under ?? shown)}
            onPress={open}
          />
        ))}
      </Scroller>
      <LockItem />
      <Text
        variant="caption"
        align={isPhone ? 'left' : 'center'}
        style={styles.version}>
        {navigationText.version(version)}
      </Text>
    </Box>
  );
}

function LockItem() {
  const dispatch = useDispatch();
  const name = useSelector(state => selectStaff(state)?.name);
  return (
    <RailItem
      icon="lock"
      title={name}
      label={navigationText.lock(name)}
      onPress={() => dispatch(staffLeft())}
    />
  );
}

const styles = StyleSheet.create({
  rail: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.lg,
  },
  items: {gap: 6},
  version: {color: colors.railText, paddingHorizontal: spacing.lg},
});
