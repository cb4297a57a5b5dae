import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import {useSelector} from 'react-redux';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {PromptsContext} from 'common/layers';
import Overlays from 'common/Overlays';
import {TextSizeContext} from 'common/textSize';
import PaperStage from 'components/Printing/PaperStage';
import Prompts from 'components/Prompts/Prompts';
import SignIn from 'components/SignIn/SignIn';
import IdleLock from 'components/StaffPin/IdleLock';
import StaffPin from 'components/StaffPin/StaffPin';
import {navigationText} from 'localization/navigation';
import {useSetting} from 'store/hooks';
import {selectStage} from 'store/session/selectors';
import {colors, fonts} from 'theme';
import {prefetchScreens, Setup, Till} from './laterStages';
import Notices from './Notices';
import TroublePage from './TroublePage';

const Stack = createNativeStackNavigator();
const PROMPTS = <Prompts />;
const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.background},
};

const SIGN_IN = {name: 'SignIn', component: SignIn};
const SCREEN_OF_STAGE = {
  signIn: SIGN_IN,
  // What was typed must outlive a download that fails.
  downloading: SIGN_IN,
  setup: {name: 'Setup', component: Setup},
  staffPin: {
    name: 'StaffPin',
    component: StaffPin,
    layout: ({children}) => <Notices>{children}</Notices>,
  },
  selling: {name: 'Till', component: Till},
};

export default function Root({onRestart}) {
  const stage = useSelector(selectStage);
  return (
    <TextSizeContext value={useSetting('device.textSize')}>
      <PromptsContext value={PROMPTS}>
        <IdleLock>
          <View style={styles.page}>
            {stage !== 'starting' && (
              <Stage stage={stage} onRestart={onRestart} />
            )}
            {stage === 'downloading' && (
              <Spinner
                visible
                textContent={navigationText.downloading}
                overlayColor={colors.backdrop}
                textStyle={styles.spinnerText}
              />
            )}
            <Overlays />
            <PaperStage />
          </View>
        </IdleLock>
      </PromptsContext>
    </TextSizeContext>
  );
}

function Stage({stage, onRestart}) {
  useEffect(prefetchScreens, []);
  const screen = SCREEN_OF_STAGE[stage];
  if (!screen) {
    return <TroublePage trouble={stage} onRetry={onRestart} />;
  }
  return (
    <NavigationContainer theme={THEME} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
        <Stack.Screen {...screen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
  spinnerText: {
    color: colors.inverse,
    fontFamily: fonts.medium,
    fontWeight: 'normal',
  },
});
