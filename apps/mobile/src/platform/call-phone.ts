import { Linking } from 'react-native';

/** 'unavailable' on a device that cannot make calls, such as most kitchen tablets. */
export function callPhone(number: string): Promise<'opened' | 'unavailable'> {
  return Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).then(
    () => 'opened',
    () => 'unavailable',
  );
}
