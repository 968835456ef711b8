import { device } from '../../test/device';
import { secrets } from './secrets';

test('a failed read is an error, and only a missing value is null', async () => {
  await secrets.set('token', 'abc');
  device.setKeychainFailing(true);
  await expect(secrets.get('token')).rejects.toThrow();

  device.setKeychainFailing(false);
  expect(await secrets.get('token')).toBe('abc');
  await secrets.remove('token');
  expect(await secrets.get('token')).toBeNull();
});
