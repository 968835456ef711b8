import { buildStale } from '../../../scripts/build/build-stale';
import { type RunningServer, startServer } from '../../../scripts/lib/start-server';

declare global {
  var sharedServer: RunningServer;
}

/** One real server for the whole run. Each test makes its own accounts and restaurants on it. */
export default async function startSharedServer() {
  await buildStale(['server']);
  globalThis.sharedServer = await startServer({ command: 'serve' });
  process.env.EXPO_PUBLIC_SERVER_URL = globalThis.sharedServer.url;
}
