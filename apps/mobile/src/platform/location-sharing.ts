import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { type NoFix, toFix } from './fix';
import { closeRelay, openRelay, relayFix } from './location-relay';
import { takeTurns } from './take-turns';

export { setLocationHandler } from './location-relay';

/** What Android shows for as long as the location is shared. */
interface SharingNotice {
  notificationTitle: string;
  notificationBody: string;
}

/** 'coarse' has started too, but is good only to a kilometre or more. */
export type SharingOutcome = 'started' | 'coarse' | NoFix;

const TASK = 'share-rider-location';

// Well under the relay's ten seconds, or a fix that came a moment early would double the gap.
const ANDROID_FIX_INTERVAL_MS = 2_000;

export const sharesInBackground = true as boolean;

TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  if (error) return;
  const newest = data.locations.at(-1);
  if (newest) await relayFix(toFix(newest), stopSharingLocation);
});

/**
 * Call while the app is in front: Android starts a foreground service at no other time.
 * A browser knows nothing until its fixes come, and tells `onChange` what each one shows.
 */
export const startSharingLocation: (
  notice: SharingNotice,
  onChange?: (outcome: SharingOutcome) => void,
) => Promise<SharingOutcome> = (notice) => {
  openRelay();
  return takeTurns(TASK, () => startUpdates(notice)).catch(() => 'unavailable');
};

export function stopSharingLocation(): Promise<void> {
  closeRelay();
  return takeTurns(TASK, async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  });
}

/** On Android, asking takes the app out of the front and back, even with nothing to ask. */
async function obtainPermission() {
  const present = await Location.getForegroundPermissionsAsync();
  return present.granted ? present : Location.requestForegroundPermissionsAsync();
}

async function startUpdates(notice: SharingNotice): Promise<SharingOutcome> {
  const { granted, android, ios } = await obtainPermission();
  if (!granted) return 'denied';
  if (!(await Location.hasServicesEnabledAsync())) return 'unavailable';

  // Starting a task that is already running only renews its options.
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: ANDROID_FIX_INTERVAL_MS,
    distanceInterval: 0,
    activityType: Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: notice,
  });
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'coarse' : 'started';
}
