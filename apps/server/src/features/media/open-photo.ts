import path from 'node:path';
import type { Sharp } from 'sharp';
import { found } from '../../infra/http/found';
import type { Services } from '../../infra/services';
import { findPhoto } from './photo-store';

/** For a picture that leaves the app in another format: not every other app reads WebP. */
export async function openPhoto({ db }: Services, url: string): Promise<Sharp> {
  const { content } = found(await findPhoto(db, path.posix.basename(url)));
  const { default: sharp } = await import('sharp');
  return sharp(content);
}
