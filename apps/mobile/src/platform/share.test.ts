import { device } from '../../test/device';
import { shareTextFile } from './share';

test('shares a file twice over, with its byte order mark and a name that is no path', async () => {
  const file = { name: 'Rice/Noodles.csv', mimeType: 'text/csv', text: '\uFEFFTotal,₱99' };
  await shareTextFile(file);
  await shareTextFile(file);
  const shared = { ...file, name: 'Rice-Noodles.csv' };
  expect(device.sharedFiles()).toEqual([shared, shared]);
});
