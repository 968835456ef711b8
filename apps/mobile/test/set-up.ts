import { device } from './device';
import * as reactNative from './fakes/react-native';
import { leaveNetwork, phoneFetch, PhoneWebSocket } from './network';
import * as phoneModule from './phone';

Object.assign(globalThis, { fetch: phoneFetch, WebSocket: PhoneWebSocket });

const realNow = Date.now;
Date.now = () => realNow() + phoneModule.phone.clockAheadMs;

// The same phone after jest.resetModules(), so that a test can restart the app and keep its storage.
jest.doMock('./phone', () => phoneModule);

const asDefault = (value: object) => () => ({ __esModule: true, default: value });
jest.doMock('react-native/Libraries/AppState/AppState', asDefault(reactNative.AppState));
jest.doMock('react-native/Libraries/Linking/Linking', asDefault(reactNative.Linking));
jest.doMock('react-native/Libraries/Share/Share', asDefault(reactNative.Share));
jest.doMock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', asDefault({ LONG: 1 }));
// Nothing is laid out here, so every view stays at the corner.
jest.doMock('react-native/Libraries/Components/View/View', () => {
  const view = jest.requireActual('@react-native/jest-preset/jest/mocks/View');
  view.default.prototype.getBoundingClientRect = () => ({ x: 0, y: 0 });
  return view;
});
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => device.reset());

// A reply that came after the file had ended would wake an app that nothing can stop any more.
afterAll(leaveNetwork);
