import {fireEvent, render, screen} from '@testing-library/react-native';
import Touchable from './Touchable';

test('a quick second tap in one place counts only on the same control', () => {
  const pressed = [];
  const control = label => (
    <Touchable label={label} onPress={() => pressed.push(label)} />
  );
  render(
    <>
      {control('Cash')}
      {control('Done')}
    </>,
  );
  const tap = (label, timestamp) =>
    fireEvent.press(screen.getByLabelText(label), {
      currentTarget: label,
      nativeEvent: {pageX: 50, pageY: 50, timestamp},
    });

  tap('Cash', 1000);
  tap('Cash', 1100);
  tap('Done', 1200);
  expect(pressed).toEqual(['Cash', 'Cash']);
  tap('Done', 1500);
  expect(pressed).toEqual(['Cash', 'Cash', 'Done']);
});
