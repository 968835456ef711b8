import { shape } from '@food-delivery/domain/fields';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';

export const mediaEndpoints = defineEndpoints({
  uploadPhoto: {
    summary:
      'Store a picture, resized and without its metadata; for accounts with the role `owner`',
    method: 'POST',
    path: '/photos',
    touches: [],
    access: 'signed-in',
    upload: true,
    output: shape({ url: out.text }),
    status: 201,
  },
  getPhoto: {
    summary: 'A stored picture. Its name is a hash of its content, so it never changes',
    method: 'GET',
    path: '/photos/:name',
    access: 'anyone',
    mediaType: 'image/webp',
  },
});
