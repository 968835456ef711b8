import { invalidField, isProblem, problem } from '@food-delivery/contract';
import pLimit from 'p-limit';
import { sha256 } from '../../infra/digest';
import type { Services } from '../../infra/services';
import { insertPhoto } from './photo-store';

const MAX_INPUT_PIXELS = 64_000_000;
const MAX_SIDE = 1_200;
const NAME_LENGTH = 32;
/** JPEG, PNG and WebP. Anything else is kept from the library, which knows many more formats. */
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

/** Some pictures must be decoded whole, and it shares its threads with password hashing. */
const inTurn = pLimit(1);

/** Returns the address of the stored picture. */
export async function savePhoto({ db, clock }: Services, upload: Buffer): Promise<string> {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) throw invalidField('file', 'invalid-image');
  const content = await inTurn(() => reencode(upload));
  const name = `${sha256(content).slice(0, NAME_LENGTH)}.webp`;
  await insertPhoto(db, { name, content, createdAt: clock.now() });
  return `/photos/${name}`;
}

/** Encoding afresh drops all metadata, the place where the photo was taken included. */
async function reencode(upload: Buffer): Promise<Buffer> {
  // Loaded on first use: most starts never see an upload.
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
    const { width, height } = await image.metadata();
    if (width * height > MAX_INPUT_PIXELS) throw problem('too-large', { limit: MAX_INPUT_PIXELS });
    return await image
      .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 78 })
      .toBuffer();
  } catch (error) {
    throw isProblem(error) ? error : invalidField('file', 'invalid-image');
  }
}
