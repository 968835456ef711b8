import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';

/** Swagger UI over the OpenAPI document. It loads nothing from any other host. */
export async function serveApiReference(app: FastifyInstance): Promise<void> {
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Food Delivery API' },
    uiConfig: { layout: 'BaseLayout', tagsSorter: 'alpha', deepLinking: true },
  });
}
