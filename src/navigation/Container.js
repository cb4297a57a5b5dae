import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {colors} from 'theme';

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.background},
};

export default function Container({children}) {
  return (
    <NavigationContainer theme={THEME} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
