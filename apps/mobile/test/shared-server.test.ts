import { serverUrl } from '../src/platform/server-url';

test('the app is pointed at a running server', async () => {
  expect((await fetch(`${serverUrl}/healthz`)).status).toBe(200);
});
