import { mediaEndpoints, problem } from '@food-delivery/contract';
import { DAY } from '../../infra/clock';
import { found } from '../../infra/http/found';
import { withUpload } from '../../infra/http/read-upload';
import { implement } from '../../infra/http/routes';
import { spendTry } from '../../infra/rate-limit';
import { findPhoto } from './photo-store';
import { savePhoto } from './save-photo';

const UPLOADS = { name: 'photo', max: 1_000, windowSeconds: DAY };

export const mediaRoutes = implement(mediaEndpoints, {
  async uploadPhoto({ caller, request }, services) {
    const isOwner = caller.role === 'owner' || caller.memberships.some((place) => place.isOwner);
    if (!isOwner) throw problem('owner-only');
    await spendTry(services, UPLOADS, caller.id);
    return { url: await withUpload({ request, caller }, (file) => savePhoto(services, file)) };
  },

  async getPhoto({ params, reply }, { db }) {
    const { content } = found(await findPhoto(db, params.name));
    reply.header('cache-control', 'public, max-age=31536000, immutable');
    return content;
  },
});
