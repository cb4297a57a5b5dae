import {fireEvent, render, screen} from '@testing-library/react-native';
import {LayerContext} from 'common/overlays/layers';
import Touchable from './Touchable';

let now = 0;
let pressed;
let tops;

beforeEach(() => {
  jest.useFakeTimers();
  now += 10_000;
  pressed = [];
  tops = {};
});
afterEach(() => jest.useRealTimers());

const elements = {};
const elementOf = label =>
  (elements[label] ??= {getBoundingClientRect: () => ({y: tops[label]})});

const control = (label, repeats) => (
  <Touchable {...{label, repeats}} onPress={() => pressed.push(label)} />
);

function tap(label, {after = 0, x = 50} = {}) {
  now += after;
  fireEvent.press(screen.getByLabelText(label), {
    currentTarget: elementOf(label),
    nativeEvent: {pageX: x, pageY: 50, timestamp: now},
  });
}

const show = (first, second) =>
  render(
    <>
      {first}
      {second}
    </>,
  );

describe.each([100, 310, 600])('a second tap after %i ms', after => {
  test('neither repeats a button nor presses the one in its place', () => {
    show(control('Cash'), control('Done'));
    tap('Cash');
    tap('Cash', {after, x: 60});
    tap('Done');
    expect(pressed).toEqual(['Cash']);
  });

  test('counts on the same key, and on the edge of its neighbour', () => {
    show(control('1', '1'), control('2', '2'));
    tap('1');
    tap('1', {after});
    tap('2', {after, x: 60});
    expect(pressed).toEqual(['1', '1', '2']);
  });

  test('does not count on a tile that a button has brought up', () => {
    show(control('T1'), control('Soup', 'soup'));
    tap('T1');
    tap('Soup', {after});
    expect(pressed).toEqual(['T1']);
  });

  test('does not count on a tile that took the place of another', () => {
    show(control('Soup', 'soup'), control('Salad', 'salad'));
    tap('Soup');
    tops.Soup = 200;
    tap('Salad', {after});
    expect(pressed).toEqual(['Soup']);
  });

  test('does not count on a tile that now shows another product', () => {
    render(control('Tile', 'soup'));
    tap('Tile');
    screen.rerender(control('Tile', 'salad'));
    tap('Tile', {after});
    expect(pressed).toEqual(['Tile']);
  });

  test('does not count on the stepper of a sheet that a tile has opened', () => {
    show(
      control('Burger', 'burger'),
      <LayerContext value={{level: 1}}>{control('More', 'qty')}</LayerContext>,
    );
    tap('Burger');
    tap('More', {after});
    expect(pressed).toEqual(['Burger']);
  });
});

test('a tap elsewhere counts at once, and one in the same place after a pause', () => {
  show(control('Next'), control('Back'));
  tap('Next');
  tap('Back', {after: 50, x: 100});
  tap('Back', {after: 400, x: 100});
  tap('Back', {after: 400, x: 100});
  expect(pressed).toEqual(['Next', 'Back', 'Back']);
});

test('the pause starts when the first tap has been drawn', () => {
  render(control('Next'));
  tap('Next');
  const clock = jest.spyOn(performance, 'now');
  clock.mockReturnValue(performance.now() + 500);
  jest.runOnlyPendingTimers();
  tap('Next', {after: 1000});
  expect(pressed).toEqual(['Next']);
  tap('Next', {after: 300});
  expect(pressed).toEqual(['Next', 'Next']);
});
