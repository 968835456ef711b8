import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from './button';
import { SETTLE_MS, unsettleControls } from './steady-press';

const place = { y: 0, scrolled: 0 };
const onPress = jest.fn();
const button = (label = 'Deliver order 26') => <Button label={label} onPress={onPress} />;
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));

/** The control's own handlers, since a touch can be on its way when the control stops taking them. */
const handlers = () =>
  screen.UNSAFE_root.find(({ props }) => 'onStartShouldSetResponderCapture' in props).props;
function touch() {
  const nativeEvent = { pageX: 150, pageY: place.y - place.scrolled + 30 };
  act(() => void handlers().onStartShouldSetResponderCapture({ nativeEvent }));
}
const release = () => act(() => void handlers().onPress());
function tap() {
  touch();
  release();
}

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  Object.assign(place, { y: 0, scrolled: 0 });
  Object.defineProperties(View.prototype, {
    offsetTop: { get: () => place.y, configurable: true },
    getBoundingClientRect: {
      value: () => ({ x: 0, y: place.y - place.scrolled, width: 300, height: 60 }),
    },
  });
  render(button());
});
afterEach(() => jest.useRealTimers());

const DISTURBANCES = {
  'changed its meaning': () => screen.rerender(button('Deliver order 27')),
  moved: () => (place.y += 80),
  'been uncovered': () => act(unsettleControls),
};

test('a control that has just appeared takes no tap, and one a moment later', () => {
  wait(SETTLE_MS - 50);
  tap();
  expect(onPress).not.toHaveBeenCalled();

  wait(50);
  tap();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a press is cancelled when it is ignored, and only then', () => {
  const event = { preventDefault: jest.fn() };
  for (const presses of [0, 1]) {
    touch();
    act(() => void handlers().onPress(event));
    expect(onPress).toHaveBeenCalledTimes(presses);
    expect(event.preventDefault).toHaveBeenCalledTimes(1);
    wait(SETTLE_MS);
  }
});

test.each(Object.entries(DISTURBANCES))('nor does one that has just %s', (_name, disturb) => {
  wait(SETTLE_MS);
  disturb();
  wait(200);
  tap();
  expect(onPress).not.toHaveBeenCalled();

  wait(SETTLE_MS);
  tap();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['changed its meaning', 0],
  ['moved', 1],
] as const)(
  'a control that has %s under a finger that is down is pressed %i times',
  (name, times) => {
    wait(SETTLE_MS);
    touch();
    DISTURBANCES[name]();
    wait(2 * SETTLE_MS);
    release();

    expect(onPress).toHaveBeenCalledTimes(times);
  },
);

test('a move is noticed as the finger lands, if not before', () => {
  wait(SETTLE_MS);
  DISTURBANCES.moved();
  tap();

  expect(onPress).not.toHaveBeenCalled();
});

test('a slight move that leaves the control under the finger costs no tap', () => {
  wait(SETTLE_MS);
  place.y += 20;
  tap();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a double tap is one press', () => {
  wait(SETTLE_MS);
  tap();
  wait(200);
  tap();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("the person's own scrolling delays nothing", () => {
  wait(SETTLE_MS);
  place.scrolled = 300;
  wait(100);
  tap();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a key or a screen reader presses a new control at once, but not one whose meaning has just changed', () => {
  release();
  expect(onPress).toHaveBeenCalledTimes(1);

  wait(SETTLE_MS);
  DISTURBANCES['changed its meaning']();
  release();
  expect(onPress).toHaveBeenCalledTimes(1);
});
