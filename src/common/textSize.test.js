import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {TextSizeContext, useTextScale} from './textSize';

test('tiles and columns make room for the system’s text size as well as the setting’s', () => {
  const window = {width: 390, height: 800, scale: 1, fontScale: 1.5};
  Dimensions.set({window, screen: window});
  const {result} = renderHook(useTextScale, {
    wrapper: props => <TextSizeContext value="larger" {...props} />,
  });
  expect(result.current).toBeCloseTo(1.3 * 1.5);
});
