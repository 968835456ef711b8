import { createReadStream } from 'node:fs';
import { createServer, request, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

// The page, then Metro's bundles, assets and reload sockets.
const METRO_PATHS =
  /^\/(app|_expo|apps|assets|hot|logs|message|node_modules|packages|symbolicate)\b/;

// Metro does not emit this. The build copies it beside the app, and here it is read in place.
const MAP_WORKER = 'maplibre-gl-worker.mjs';

/** Sends the app's requests to Metro and all others to the server, WebSockets included. */
export function createDevProxy(ports: { server: number; metro: number }) {
  const target = ({ url = '/' }: IncomingMessage) =>
    METRO_PATHS.test(url)
      ? { host: 'localhost', port: ports.metro }
      : { host: '127.0.0.1', port: ports.server };

  const proxy = createServer((incoming, reply) => {
    const { method, url, headers } = incoming;
    if (url === `/app/${MAP_WORKER}`) {
      reply.writeHead(200, { 'content-type': 'text/javascript' });
      createReadStream(require.resolve(`maplibre-gl/dist/${MAP_WORKER}`)).pipe(reply);
      return;
    }
    // Metro serves the app's public folder from its root.
    const path = url?.replace(/^\/app\//, '/');
    const outgoing = request({ ...target(incoming), method, path, headers }, (response) => {
      reply.writeHead(response.statusCode ?? 502, response.rawHeaders);
      pipeline(response, reply, () => reply.end());
    });
    outgoing.on('error', () => {
      if (!reply.headersSent) reply.writeHead(503).end('Starting. Try again in a moment.');
    });
    incoming.pipe(outgoing);
  });

  return proxy.on('upgrade', (incoming, client) => {
    const { url = '/', headers } = incoming;
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}`);
    const upstream = connect(target(incoming));
    upstream.write([`GET ${url} HTTP/1.1`, ...lines, '\r\n'].join('\r\n'));
    pipeline(client, upstream, client, () => upstream.destroy());
  });
}
