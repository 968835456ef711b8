import { existsSync } from 'node:fs';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';

/** Its page has no viewport tag, so a phone would show it shrunk. */
const FIT_PHONES = `document.head.insertAdjacentHTML('beforeend',
  '<meta name="viewport" content="width=device-width, initial-scale=1">');`;

/** Swagger UI over the OpenAPI document. It loads nothing from any other host. */
export async function serveApiReference(app: FastifyInstance, builtAssets: string): Promise<void> {
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    // Run from source, the plugin finds the files in its own folder.
    baseDir: existsSync(builtAssets) ? builtAssets : undefined,
    // Only the bar that this layout leaves out would show it.
    logo: { type: 'image/svg+xml', content: '' },
    theme: { title: 'Food Delivery API', js: [{ filename: 'fit-phones.js', content: FIT_PHONES }] },
    uiConfig: { layout: 'BaseLayout', tagsSorter: 'alpha', deepLinking: true },
  });
}
