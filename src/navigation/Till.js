import {useContext, useLayoutEffect, useMemo, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shallowEqual, useSelector} from 'react-redux';
import {useLayout} from 'common/hooks/useLayout';
import {useTextScale} from 'common/primitives/textSize';
import {navigationText} from 'localization/navigation';
import {selectSetting} from 'store/records/selectors';
import {colors, sizes} from 'theme';
import Container from './Container';
import {Drawer} from './Drawer';
import {NavigatorContext} from './navigator';
import Rail from './Rail';
import {ROUTES} from './routes';
import ScreenFrame from './ScreenFrame';

const SLIDING_WIDTH = 264;

const drawRail = props => <Rail {...props} />;
const frameScreen = props => <ScreenFrame {...props} />;
const attachToSagas = props => <Attached {...props} />;

const selectScreenNames = state =>
  Object.keys(ROUTES).filter(name => {
    const {setting} = ROUTES[name];
    return !setting || selectSetting(state, setting);
  });

/** The selling screens, beside the rail or behind a phone's drawer. */
export default function Till() {
  const [first] = useState(useContext(NavigatorContext).waiting);
  const names = useSelector(selectScreenNames, shallowEqual);
  return (
    <Container>
      <Drawer.Navigator
        initialRouteName={names.find(name => name === first?.name)}
        drawerContent={drawRail}
        layout={attachToSagas}
        screenLayout={frameScreen}
        screenOptions={useDrawerOptions()}>
        {names.map(name => (
          <Drawer.Screen
            key={name}
            name={name}
            component={ROUTES[name].view}
            initialParams={name === first?.name ? first.params : undefined}
          />
        ))}
      </Drawer.Navigator>
    </Container>
  );
}

function Attached({navigation, children}) {
  const navigator = useContext(NavigatorContext);
  useLayoutEffect(() => navigator.attach(navigation), [navigator, navigation]);
  return children;
}

function useDrawerOptions() {
  const {isPhone} = useLayout();
  const {left} = useSafeAreaInsets();
  const railWidth = Math.round(sizes.rail * Math.sqrt(useTextScale()));
  // New options would draw every screen's frame again at each move.
  return useMemo(
    () => ({
      headerShown: false,
      drawerType: isPhone ? 'front' : 'permanent',
      swipeEnabled: false,
      overlayColor: colors.backdrop,
      overlayAccessibilityLabel: navigationText.closeDrawer,
      drawerStyle: {
        width: left + (isPhone ? SLIDING_WIDTH : railWidth),
        backgroundColor: colors.navy,
        borderRightWidth: 0,
        borderEndWidth: 0,
      },
    }),
    [isPhone, left, railWidth],
  );
}
