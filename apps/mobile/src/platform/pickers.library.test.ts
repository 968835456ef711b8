import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { Platform } from 'react-native';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import { loadRealLibrary, nativeError } from '../../test/real-library';
import { photoForm } from './picked-photo';

const openPicker = jest.fn();
loadRealLibrary('react-native-image-crop-picker', { RNCImageCropPicker: { openPicker } });
// Its native side is the file system in memory that the library publishes for tests.
const { File, Paths } = loadRealLibrary('expo-file-system');
const nativeFiles = jest.requireActual(
  '../../../../node_modules/expo-file-system/src/ExpoFileSystem',
).default;
const { pickPhoto } = jest.requireActual('./photos');
const { pickSpreadsheet } = jest.requireActual('./files');

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
Object.assign(globalThis, { FormData: installFormDataPatch(ReactNativeFormData) });

const pick = (size = {}) =>
  new Promise((resolve) => pickPhoto({ width: 800, height: 600, ...size }, resolve));

function fileOf(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

/** The request's body, as Expo's fetch makes it on a phone. */
const uploaded = async (file) =>
  Buffer.from((await convertFormDataAsync(photoForm(file))).body).toString();

test('a cropped photo is uploaded from the path that the picker gives', async () => {
  const { uri } = fileOf('photo.jpg', 'the picture');
  openPicker.mockResolvedValue({ path: Platform.OS === 'ios' ? new URL(uri).pathname : uri });

  const photo = await pick();

  expect(openPicker.mock.lastCall).toMatchObject([{ cropping: true, width: 800, height: 600 }]);
  expect(await uploaded(photo)).toContain('name="file"; filename="photo.jpg"\r\n\r\nthe picture');
});

test('a QR code is shrunk and not cropped', async () => {
  await pick({ isWhole: true });
  expect(openPicker.mock.lastCall).toMatchObject([
    { cropping: false, compressImageMaxWidth: 800, compressImageMaxHeight: 600 },
  ]);
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ['E_NO_IMAGE_DATA_FOUND', 'unreadable'],
])("the photo picker's %s means %s", async (code, outcome) => {
  openPicker.mockRejectedValue(nativeError(code));
  expect(await pick()).toBe(outcome);
});

test('a spreadsheet of any type is uploaded under its own name, up to the limit', async () => {
  nativeFiles.pickFileAsync.mockResolvedValue({ uri: fileOf('Menu ni Niña.csv', 'Adobo,250').uri });

  const { name, content } = await pickSpreadsheet(9);

  // Both platforms declare a list here, though the library's types also allow a string.
  expect(nativeFiles.pickFileAsync).toHaveBeenLastCalledWith({ mimeTypes: ['*/*'] });
  expect(name).toBe('Menu ni Niña.csv');
  expect(await uploaded(content)).toContain('Adobo,250');
  expect(await pickSpreadsheet(8)).toBe('too-large');
});

test("a drive's number for a file is not taken for its name, and a cancel is no error", async () => {
  const uri = 'content://com.android.providers.downloads.documents/document/msf%3A1042';
  nativeFiles.pickFileAsync.mockResolvedValue({ uri });
  expect(await pickSpreadsheet(9)).toMatchObject({ name: undefined, content: { uri } });

  nativeFiles.pickFileAsync.mockRejectedValue(nativeError('ERR_PICKER_CANCELLED'));
  expect(await pickSpreadsheet(9)).toBe('cancelled');
});
