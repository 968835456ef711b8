import { File } from 'expo-file-system';
import ImagePicker from 'react-native-image-crop-picker';
import type { ComingPhoto, NoPhoto, PhotoSize } from './picked-photo';

/**
 * Lets the person choose a photo, cropped and resized to the given size in pixels. `onComing` is
 * called once an outcome is sure to follow: in a browser, not before a file has been chosen.
 */
export function pickPhoto(size: PhotoSize, onComing: (photo: ComingPhoto) => void): void {
  onComing(openPicker(size));
}

async function openPicker({ width, height, isWhole = false }: PhotoSize): ComingPhoto {
  try {
    const { path } = await ImagePicker.openPicker({
      ...(isWhole
        ? { compressImageMaxWidth: width, compressImageMaxHeight: height }
        : { width, height }),
      mediaType: 'photo',
      cropping: !isWhole,
      forceJpg: true,
      compressImageQuality: 0.85,
    });
    // Android answers with a URI, and iOS with a bare path.
    const uri = path.startsWith('/') ? `file://${path}` : path;
    // Expo's fetch refuses React Native's { uri } form parts. It sends a File by reading its bytes.
    return new File(uri);
  } catch (error) {
    return whyNoPhoto(error);
  }
}

function whyNoPhoto(error: unknown): NoPhoto {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  if (code === 'E_PICKER_CANCELLED') return 'cancelled';
  if (code === 'E_NO_LIBRARY_PERMISSION') return 'denied';
  return 'unreadable';
}
