import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen } from './screen';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

test.each([0, 120])('a screen that starts %d points down clears the keyboard', async (y) => {
  const frame = { x: 0, y, width: 360, height: WINDOW_HEIGHT - y };
  render(
    <SafeAreaProvider initialMetrics={{ frame, insets: { top: 0, right: 0, bottom: 0, left: 0 } }}>
      <Screen>{null}</Screen>
    </SafeAreaProvider>,
  );
  const layout = { ...frame, y: 0 };
  fireEvent(screen.root, 'layout', { persist: () => undefined, nativeEvent: { layout } });

  await act(() => {
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
    });
    return Promise.resolve();
  });

  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});
