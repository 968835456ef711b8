// Runs the demo from source, restarting on change, beside Metro, which hot-reloads the app.
// A proxy puts both at one address, because the session cookie is for the same origin only.
import { once } from 'node:events';
import { createDevProxy } from './lib/dev-proxy';
import { freePort } from './lib/free-port';
import { launch, succeeds, tool } from './lib/run';
import { runScript } from './lib/run-script';

runScript(async () => {
  const port = Number(process.env.PORT ?? 3000);
  const ports = { server: await freePort(), metro: await freePort() };
  const proxy = createDevProxy(ports).listen(port, '127.0.0.1');
  await once(proxy, 'listening');

  const demo = ['apps/server/src/cli/main.ts', 'demo', ...process.argv.slice(2)];
  const children = [
    launch(tool('tsx', ['watch', '--clear-screen=false', ...demo]), {
      env: { PORT: String(ports.server), PUBLIC_URL: `http://127.0.0.1:${port}` },
    }),
    launch(tool('expo', ['start', 'apps/mobile', '--localhost', `--port=${ports.metro}`]), {
      // Headless keeps Expo from downloading its desktop debugger.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    }),
  ];
  console.log(`Open http://127.0.0.1:${port}/app/`);

  const endings = children.map(succeeds);
  const interrupts = ['SIGINT', 'SIGTERM'].map((signal) => once(process, signal).then(() => true));
  const isClean = await Promise.race([...endings, ...interrupts]);
  for (const child of children) child.kill();
  await Promise.all(endings);
  process.exit(isClean ? 0 : 1);
});
