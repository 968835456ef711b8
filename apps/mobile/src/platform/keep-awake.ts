import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { randomId } from './random-id';

/** Keeps the screen on until the returned function is called. */
export function keepAwake(): () => void {
  const tag = randomId();
  // Both reject on Android while the app has no activity, and then there is no screen to keep on.
  const held = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
