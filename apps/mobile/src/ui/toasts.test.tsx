import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { device } from '../../test/device';
import '../i18n';
import { showToast, UNDO_MS } from '../platform/toast';
import { Sheet } from './sheet';
import { SETTLE_MS } from './steady-press';
import { Text } from './text';
import { Toasts } from './toasts';
import { offerUndo } from './undo-offers';

const LONG = 'This restaurant is not taking orders right now. Try again later.';

function App({ isSheetOpen = false }) {
  return (
    <>
      <Sheet title="Adobo" isOpen={isSheetOpen} onClose={jest.fn()}>
        <Text>Options</Text>
      </Sheet>
      <Toasts />
    </>
  );
}

function offer(title = 'Removed') {
  const undo = jest.fn();
  act(() => void offerUndo(title, undo));
  return undo;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test.each(['done', 'error', 'info'] as const)('short "%s" news is the phone’s toast', (kind) => {
  render(<App />);
  act(() => void showToast({ title: 'Order 12', kind }));

  expect(device.toasts()).toEqual([{ title: 'Order 12', kind }]);
  expect(screen.queryByText('Order 12')).toBeNull();
});

test('what an iPhone would cut is drawn whole and announced, once, in front of a sheet', () => {
  render(<App isSheetOpen />);
  act(() => void showToast({ title: LONG, kind: 'error' }));

  expect(device.toasts()).toEqual([]);
  expect(within(screen.UNSAFE_getByType(Sheet)).getByText(LONG)).toBeTruthy();
  expect(screen.getAllByText(LONG)).toHaveLength(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(LONG);

  screen.rerender(<App />);
  expect(screen.getByText(LONG)).toBeTruthy();
});

test('an action outlasts other news, and is taken once', () => {
  render(<App />);
  const onPress = offer();
  act(() => void showToast({ title: LONG, kind: 'error' }));

  act(() => jest.advanceTimersByTime(SETTLE_MS));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('an action is offered for a few seconds only', () => {
  render(<App />);
  offer();

  act(() => jest.advanceTimersByTime(UNDO_MS - 1));
  expect(screen.getByText('Removed')).toBeTruthy();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Removed')).toBeNull();
});

test('a second Undo leaves the first its whole time, and each takes back its own', () => {
  render(<App />);
  const first = offer('Order 1 delivered');
  act(() => jest.advanceTimersByTime(1000));
  const second = offer('Order 2 delivered');
  act(() => jest.advanceTimersByTime(UNDO_MS - 1001));

  fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[1]);

  expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 0]);
  expect(screen.getByText('Order 2 delivered')).toBeTruthy();
  act(() => jest.advanceTimersByTime(1001));
  expect(screen.queryByText('Order 2 delivered')).toBeNull();
});
