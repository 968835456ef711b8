import * as Location from 'expo-location';

import { type MeasuredFix, type NoFix, toMeasuredFix } from './fix';
import { withTimeLimit } from './time-limit';

const FIX_TIME_LIMIT_MS = 15_000;

/** Asks for permission if need be. Never rejects. */
export async function currentPosition(): Promise<MeasuredFix | NoFix> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return await withTimeLimit(FIX_TIME_LIMIT_MS, position.then(toMeasuredFix));
  } catch {
    return 'unavailable';
  }
}
