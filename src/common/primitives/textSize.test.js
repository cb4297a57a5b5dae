import {renderHook} from '@testing-library/react-native';
import {setWindow} from '../../../test/renderScreen.js';
import {TextSizeContext, useTextScale} from './textSize';

test('tiles and columns make room for the system’s text size as well as the setting’s', () => {
  setWindow('phone', 1.5);
  const {result} = renderHook(useTextScale, {
    wrapper: props => <TextSizeContext value="larger" {...props} />,
  });
  expect(result.current).toBeCloseTo(1.3 * 1.5);
});
