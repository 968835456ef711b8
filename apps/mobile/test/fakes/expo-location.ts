import { askPermission, phone, readPermission } from '../phone';

export const Accuracy = { High: 4 };
export const ActivityType = { OtherNavigation: 4 };

export const toLocation = ({ lat, lng }: { lat: number; lng: number }) => ({
  coords: { latitude: lat, longitude: lng },
});

const precision = () =>
  process.env.EXPO_OS === 'android'
    ? { android: { accuracy: phone.isLocationPrecise ? 'fine' : 'coarse' } }
    : { ios: { accuracy: phone.isLocationPrecise ? 'full' : 'reduced' } };

export const getForegroundPermissionsAsync = () =>
  Promise.resolve({ ...readPermission('location'), ...precision() });

export function requestForegroundPermissionsAsync() {
  // Android's prompt is an activity, which pauses the app even when it has nothing to ask.
  if (process.env.EXPO_OS === 'android' && phone.isInFront) {
    for (const state of ['background', 'active']) phone.events.emit('appState', state);
  }
  return Promise.resolve({ ...askPermission('location'), ...precision() });
}

export const hasServicesEnabledAsync = () => Promise.resolve(phone.isLocationOn);

export const getCurrentPositionAsync = () =>
  phone.position
    ? Promise.resolve(toLocation(phone.position))
    : Promise.reject(new Error('Current location is unavailable'));

export const hasStartedLocationUpdatesAsync = (task: string) =>
  Promise.resolve(phone.locationTasks.has(task));

export function startLocationUpdatesAsync(task: string) {
  if (process.env.EXPO_OS === 'android' && !phone.isInFront) {
    return Promise.reject(new Error('A foreground service cannot start in the background'));
  }
  phone.locationTasks.add(task);
  return Promise.resolve();
}

export const stopLocationUpdatesAsync = (task: string) =>
  phone.locationTasks.delete(task)
    ? Promise.resolve()
    : Promise.reject(new Error(`Task '${task}' not found`));
