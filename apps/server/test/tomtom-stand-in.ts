import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';

export const TOMTOM_KEY = 'the-tomtom-key';

/** Answers on loopback as TomTom's documentation says that its raster API does. */
export async function startTomTomStandIn() {
  const tile = await sharp({ create: { width: 256, height: 256, channels: 3, background: '#ccd' } })
    .png()
    .toBuffer();
  const state = { status: 200, paths: [] as string[] };

  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://stand-in');
    state.paths.push(pathname);
    const status = searchParams.get('key') === TOMTOM_KEY ? state.status : 403;
    if (status !== 200) response.writeHead(status).end(`Refused: ${request.url ?? ''}`);
    else if (pathname === '/map/2/copyrights') response.end('© 1992 - 2027 TomTom');
    else response.writeHead(200, { 'cache-control': 'private, max-age=600' }).end(tile);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  const settings = { TOMTOM_API_KEY: TOMTOM_KEY, TOMTOM_URL: `http://127.0.0.1:${port}` };
  return { state, settings, stop: () => server.close().closeAllConnections() };
}
