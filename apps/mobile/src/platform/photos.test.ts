import { device } from '../../test/device';
import { pickPhoto } from './photos';

const size = { width: 800, height: 600 };

test('gives a file URI on both platforms', async () => {
  device.setPhotoToPick(Buffer.from('the picture'));
  expect(await pickPhoto(size)).toMatchObject({ uri: expect.stringMatching(/^file:\/\/\/tmp\//) });
});

test('tells a cancelled picker from a refused permission', async () => {
  expect(await pickPhoto(size)).toBe('cancelled');
  device.setPermission('photos', 'denied');
  expect(await pickPhoto(size)).toBe('denied');
});
