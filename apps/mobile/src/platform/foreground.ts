import { AppState } from 'react-native';

export function onForegroundChange(listener: (isInFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under a permission prompt or the app switcher, and keeps running.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
