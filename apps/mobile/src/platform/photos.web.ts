import { chooseInBrowser } from './browser-file-chooser';
import type * as Native from './photos';
import type { ComingPhoto, PhotoSize } from './picked-photo';

export const pickPhoto: typeof Native.pickPhoto = (size, onComing) =>
  void chooseInBrowser('image/*').then((chosen) => chosen && onComing(shrink(chosen, size)));

async function shrink(chosen: File, { width, height, isWhole }: PhotoSize): ComingPhoto {
  // An element is drawn upright, as its EXIF orientation asks. Safari 15's createImageBitmap is not.
  const image = Object.assign(new Image(), { src: URL.createObjectURL(chosen) });
  try {
    await image.decode();
    const fit = Math.min(1, width / image.width, height / image.height);
    const photo = await (isWhole
      ? cropToCentre(image, Math.round(image.width * fit), Math.round(image.height * fit))
      : cropToCentre(image, width, height));
    return photo ?? 'unreadable';
  } catch {
    return 'unreadable';
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

function cropToCentre(
  image: HTMLImageElement,
  width: number,
  height: number,
): Promise<Blob | null> {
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
