import { Linking, Platform } from 'react-native';
import type { Fix } from './fix';

/** Opens the device's own navigation app. Rejects if it has none. */
export async function openDirections({ lat, lng }: Fix): Promise<void> {
  const url = Platform.select({
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });
  await Linking.openURL(url);
}
