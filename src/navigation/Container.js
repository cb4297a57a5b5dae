import {useContext} from 'react';
import {
  DefaultTheme,
  NavigationContainer,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import {colors} from 'theme';

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.background},
};

/** React Navigation's root, unless there is one already, as a phone's Stage has. */
export default function Container({children}) {
  return useContext(NavigationContainerRefContext) ? (
    children
  ) : (
    <NavigationContainer theme={THEME} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
