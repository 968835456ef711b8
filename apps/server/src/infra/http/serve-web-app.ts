import { existsSync } from 'node:fs';
import path from 'node:path';
import serveStatic from '@fastify/static';
import { problem } from '@food-delivery/contract';
import type { FastifyInstance } from 'fastify';

/** The build puts a hash of their content in the names of the files in this folder. */
const HASHED_FILES = 'assets/';

/**
 * These name the build, and are always sent whole. They are the same size in every build, so a tag
 * made of size and date would call an old one current wherever files are unpacked with a fixed date.
 */
const BUILD_NAMERS = ['index.html', 'service-worker.js'];

/** Serves the app's web build under /app/. Every screen has a URL, and each gets the same page. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  if (!existsSync(root)) return;
  await app.register(serveStatic, { root, serve: false, preCompressed: true, cacheControl: false });

  const hidden = { schema: { hide: true } };
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const name = request.params['*'];
    if (name.includes('\0')) throw problem('not-found');
    const file = path.extname(name) ? name : 'index.html';
    const caching = file.startsWith(HASHED_FILES)
      ? 'public, max-age=31536000, immutable'
      : 'no-cache';
    // It also serves restaurants' links, which lie outside its own folder.
    if (file === 'service-worker.js') reply.header('service-worker-allowed', '/');
    const mayBeKept = !BUILD_NAMERS.includes(file);
    reply.header('cache-control', caching);
    return reply.sendFile(file, { etag: mayBeKept, lastModified: mayBeKept });
  });
}
