import { LRUCache } from 'lru-cache';
import type { Services } from '../../../infra/services';
import { openPhoto } from '../../media';

export const PREVIEW_SIZE = { width: 1200, height: 630 };

// Anyone may ask for these, so each is made only once. A photo's address never changes its meaning.
const previews = new LRUCache<string, Buffer, Services>({
  max: 50,
  async fetchMethod(url, _stale, { context }) {
    const photo = await openPhoto(context, url);
    return photo
      .resize({ ...PREVIEW_SIZE, fit: 'contain', background: '#fbf7f1' })
      .flatten({ background: '#fff' })
      .jpeg()
      .toBuffer();
  },
});

/** A JPEG of the size that Facebook asks for. */
export const previewPicture = (services: Services, photoUrl: string) =>
  previews.forceFetch(photoUrl, { context: services });
