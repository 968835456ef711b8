import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { menuEndpoints } from '@food-delivery/contract';
import type { FastifyInstance } from 'fastify';
import { found } from '../../../infra/http/found';
import { outputSchema } from '../../../infra/http/route-schema';
import type { Services } from '../../../infra/services';
import { readMenu } from '../../menu';
import { findRestaurantBySlug } from '../../restaurants';
import { describeServer } from '../../system';
import { linkPage } from './link-page';
import { previewPicture } from './preview-picture';

interface LinkRequest {
  Params: { slug: string };
}

const PATH = '/r/:slug(^[\\w-]+$)';
const hidden = { schema: { hide: true } };
const menuSchema = outputSchema(menuEndpoints.getMenu.output);

export function registerLinkPages(app: FastifyInstance, services: Services, webRoot: string): void {
  const appPagePath = path.join(webRoot, 'index.html');
  if (!existsSync(appPagePath)) return;
  const find = (slug: string) => findRestaurantBySlug(services.db, slug.toLowerCase());

  app.get<LinkRequest>(PATH, hidden, async ({ params, headers }, reply) => {
    const [appPage, restaurant] = await Promise.all([
      readFile(appPagePath, 'utf8'),
      find(params.slug),
    ]);
    reply.header('cache-control', 'no-cache').type('text/html; charset=utf-8');
    // The app says, in the reader's language, that there is no such restaurant.
    if (!restaurant) return reply.code(404).send(appPage);

    const menu = await readMenu(services, restaurant);
    const menuJson = reply.compileSerializationSchema(menuSchema)(menu);
    const page = linkPage(appPage, { menu, menuJson, info: describeServer(services) });
    // A return visit asks every time, but downloads the menu again only if anything has changed.
    const etag = `W/"${hash('sha1', page, 'base64url')}"`;
    reply.header('etag', etag);
    return headers['if-none-match'] === etag ? reply.code(304).send() : reply.send(page);
  });

  app.get<LinkRequest>(`${PATH}/`, hidden, ({ params }, reply) =>
    reply.redirect(`/r/${params.slug}`),
  );

  app.get<LinkRequest>(`${PATH}/preview.jpg`, hidden, async ({ params }, reply) => {
    const { coverUrl, logoUrl } = found(await find(params.slug));
    const picture = await previewPicture(services, found(coverUrl ?? logoUrl ?? undefined));
    return reply
      .header('cache-control', 'public, max-age=3600')
      .header('cross-origin-resource-policy', 'cross-origin')
      .type('image/jpeg')
      .send(picture);
  });
}
