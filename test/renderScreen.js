import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {Provider} from 'react-redux';
import PromptProvider from '../src/widgets/prompts/PromptProvider.js';

const WIDTHS = {tablet: 1280, phone: 390};

export function setWindow(size = 'tablet', fontScale = 1) {
  const window = {width: WIDTHS[size], height: 800, scale: 1, fontScale};
  Dimensions.set({window, screen: window});
}

/** Draws one part of the app over a device's store, which is far quicker than `renderApp`. */
export async function renderScreen(device, element) {
  await device.synced();
  setWindow();
  render(
    <Provider store={device.store}>
      <PromptProvider>
        <NavigationContainer>{element}</NavigationContainer>
      </PromptProvider>
    </Provider>,
  );
}
