import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';

import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { problem, WEBHOOK_TOKEN_HEADER } from '@food-delivery/contract';
import fastify, { type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { version } from '../../../package.json';
import type { Services } from '../services';
import { replyWithProblem } from './problem-replies';
import { splitProxies } from './proxy-list';
import { refuseOldApps } from './refuse-old-apps';
import { REQUEST_ID_HEADER, RequestLog } from './request-log';

const MAX_JSON_BYTES = 512 * 1024;
const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

const API_DESCRIPTION = `Amounts are whole centavos, and times are ISO 8601. An error is an RFC 9457 problem
document with a stable \`code\`. To try a route, sign in with \`POST /auth/signIn\` and give the
\`accessToken\` to **Authorize**. What you send here acts on this server's real data.`;

const contentSecurityPolicy = {
  directives: {
    // react-native-web and MapLibre write their styles, pictures and workers at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    fontSrc: ["'self'"],
    // A town may well try this on plain HTTP inside its own network.
    upgradeInsecureRequests: null,
  },
};

// Built once: helmet's fastify plugin would build it again for every request.
const addSecurityHeaders = helmet({
  contentSecurityPolicy,
  strictTransportSecurity: { includeSubDomains: false },
});

/** Fastify with its plugins and limits, and no route of the product yet. */
export async function createHttpServer({ log, config }: Services): Promise<FastifyInstance> {
  const proxies = splitProxies(config.TRUSTED_PROXIES);
  const app = fastify({
    loggerInstance: log,
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    trustProxy: proxies.length > 0 && proxies,
    // A request that has reached a stopping server is still answered.
    return503OnClosing: false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Ends a download that nobody reads. A WebSocket turns this off for itself.
    connectionTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithProblem,
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(REQUEST_ID_HEADER, request.id);
    addSecurityHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook('onRequest', refuseOldApps);
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler((request, reply) =>
    replyWithProblem(problem('not-found'), request, reply),
  );
  acceptEmptyBodies(app);

  await app.register(compress, {
    encodings: ['gzip'],
    customTypes: /^text\/|json|protobuf/,
    globalDecompression: false,
  });
  await app.register(cookie);
  await app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Food Delivery Restaurant Manager', version, description: API_DESCRIPTION },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer' },
          webhook: { type: 'apiKey', in: 'header', name: WEBHOOK_TOKEN_HEADER },
        },
      },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}

/** For a command that has no body, many HTTP clients still say JSON, or send it as an empty stream. */
function acceptEmptyBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done),
  );
  app.addContentTypeParser('*', (request, body, done) => {
    const accept = () => done(null);
    const refuse = () => done(problem('unsupported-media-type'));
    function refuseContent() {
      body.off('end', accept);
      refuse();
    }
    if (request.is404) accept();
    else if (request.headers['content-type']) refuse();
    else body.once('end', accept).once('data', refuseContent);
  });
}
