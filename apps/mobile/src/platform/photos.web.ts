import { chooseInBrowser } from './browser-file-chooser';
import type * as Native from './photos';

export const pickPhoto: typeof Native.pickPhoto = async ({ width, height, isWhole }) => {
  const chosen = await chooseInBrowser('image/*');
  if (!chosen) return 'cancelled';

  // Decoding turns the picture upright, as its EXIF orientation asks.
  const image = await createImageBitmap(chosen).catch(() => undefined);
  if (!image) return 'unreadable';

  const fit = Math.min(1, width / image.width, height / image.height);
  const file = await (isWhole
    ? cropToCentre(image, Math.round(image.width * fit), Math.round(image.height * fit))
    : cropToCentre(image, width, height));
  image.close();
  return file ? { uri: URL.createObjectURL(file), file } : 'unreadable';
};

function cropToCentre(image: ImageBitmap, width: number, height: number): Promise<Blob | null> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) return Promise.resolve(null);

  // JPEG has no transparency, and would put a logo on black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);

  const scale = Math.max(width / image.width, height / image.height);
  const [drawnWidth, drawnHeight] = [image.width * scale, image.height * scale];
  const [left, top] = [(width - drawnWidth) / 2, (height - drawnHeight) / 2];
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, left, top, drawnWidth, drawnHeight);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.85));
}
