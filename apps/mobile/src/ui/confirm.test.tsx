import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '../i18n';
import { press } from '../../test/press';
import { confirm } from './confirm';
import { DialogHost } from './dialog-host';
import { Sheet } from './sheet';
import { Text } from './text';

function App({ isSheetOpen = false }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet title="Adobo" isOpen={isSheetOpen} onClose={jest.fn()}>
        <Text>Options</Text>
      </Sheet>
      <DialogHost />
    </SafeAreaInsetsContext>
  );
}

function ask(title = 'Start a new cart?') {
  const onAnswer = jest.fn();
  act(() => void confirm({ title, confirmLabel: 'Clear cart' }).then(onAnswer));
  return onAnswer;
}

test.each([
  ['Clear cart', true],
  ['Cancel', false],
])('pressing %s answers %s and closes the dialog', async (button, answer) => {
  render(<App />);
  const onAnswer = ask();

  await press(button);

  expect(onAnswer).toHaveBeenCalledWith(answer);
  expect(screen.queryByText('Start a new cart?')).toBeNull();
});

test('the back button answers no', async () => {
  render(<App />);
  const onAnswer = ask();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await act(() => Promise.resolve());

  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a second question answers the first with no', async () => {
  render(<App />);
  const onFirst = ask('First?');
  const onSecond = ask('Second?');

  await press('Clear cart');

  expect(onFirst).toHaveBeenCalledWith(false);
  expect(onSecond).toHaveBeenCalledWith(true);
});

test('a question asked over a sheet shows once, inside that sheet, and outlives it', async () => {
  render(<App isSheetOpen />);
  const onAnswer = ask();

  const sheet = screen.UNSAFE_getByType(Sheet);
  expect(within(sheet).getByText('Start a new cart?')).toBeTruthy();
  expect(screen.getAllByText('Start a new cart?')).toHaveLength(1);

  screen.rerender(<App />);
  await press('Clear cart');
  expect(onAnswer).toHaveBeenCalledWith(true);
});
