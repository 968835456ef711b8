import { loadRealLibrary, nativeError } from '../../test/real-library';

const [shareAsync, print] = [jest.fn(), jest.fn()];
const { File } = loadRealLibrary('expo-file-system');
loadRealLibrary('expo-sharing', { ExpoSharing: { shareAsync } });
loadRealLibrary('expo-print', { ExpoPrint: { print } });
const { savePicture, shareTextFile } = jest.requireActual('./share');
const { printHtml } = jest.requireActual('./print');

/** What `java.net.URI` accepts in a path. Android parses every file's URI with it. */
const JAVA_URI = /^file:\/\/([\w\-.!~*'():@&=+$,;/]|%[\dA-F]{2})+$/;

function lastShared() {
  const [uri, options] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { uri, name: file.name, bytes: Buffer.from(file.bytesSync()), ...options };
}

test('a report is shared twice over, with its byte order mark and a name that is no path', async () => {
  const report = { name: 'Rice/Noodles #1 ni Niña.csv', mimeType: 'text/csv', text: '\uFEFF₱99' };
  await shareTextFile(report);
  await shareTextFile(report);

  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(lastShared()).toMatchObject({
    name: 'Rice-Noodles #1 ni Niña.csv',
    mimeType: 'text/csv',
    bytes: Buffer.from(report.text),
  });
});

test("a QR code is shared as a picture, whatever signs are in the restaurant's name", async () => {
  const bytes = Buffer.from([0x89, 0x50, 0x4e, 0x47]);
  const ascii = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

  await savePicture({ name: `${ascii} QR.png`, base64: bytes.toString('base64') });

  expect(lastShared()).toMatchObject({
    uri: expect.stringMatching(JAVA_URI),
    name: expect.stringMatching(/ QR\.png$/),
    mimeType: 'image/png',
    bytes,
  });
});

test('a ticket is printed at its width in points, and only a closed dialog is no error', async () => {
  print.mockRejectedValueOnce(nativeError('ERR_PRINT_INCOMPLETE'));
  await printHtml('<p>Order 1</p>', 58);
  expect(print).toHaveBeenLastCalledWith({ html: '<p>Order 1</p>', width: 164 });

  print.mockRejectedValueOnce(nativeError('ERR_PRINTING_JOB_FAILED'));
  await expect(printHtml('<p>Order 1</p>', 58)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
