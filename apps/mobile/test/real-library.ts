import path from 'node:path';
import { NativeModules } from 'react-native';

declare const expo: { modules: Record<string, object> };

/**
 * Puts a library's own JavaScript back in place of its fake, above these stand-ins for its native
 * modules. Call it before the adapter is loaded, which therefore takes `jest.requireActual`.
 */
export function loadRealLibrary(name: string, nativeModules: Record<string, object> = {}) {
  Object.assign(expo.modules, nativeModules);
  for (const [module, value] of Object.entries(nativeModules))
    Object.defineProperty(NativeModules, module, { value, configurable: true });
  // By its folder, since its name leads to the fake.
  const library = jest.requireActual(path.join(__dirname, '../../../node_modules', name));
  jest.doMock(name, () => library);
  return library;
}

/** How a native module's refusal reaches JavaScript. */
export const nativeError = (code: string) => Object.assign(new Error(code), { code });
