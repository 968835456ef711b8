import path from 'node:path';
import { found } from '../../infra/http/found';
import type { Services } from '../../infra/services';
import { findPhoto } from './photo-store';

/** For a picture that leaves the app: not every other app reads WebP. */
export async function photoAsPng({ db }: Services, url: string): Promise<Buffer> {
  const { content } = found(await findPhoto(db, path.posix.basename(url)));
  const { default: sharp } = await import('sharp');
  return sharp(content).png({ palette: true, effort: 1 }).toBuffer();
}
