import supertest from 'supertest';
import { createTown, PASSWORD } from '../../../../packages/contract/test/town';
import { freePort } from '../../../../scripts/lib/free-port';
import { runCommand, startProcess } from '../../test/command';
import { createTestDatabase } from '../../test/database';
import { startMailServer } from '../../test/mail-server';
import { until } from '../../test/until';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let smtp: Awaited<ReturnType<typeof startMailServer>>;
let server: Awaited<ReturnType<typeof startProcess>>;
let metricsPort: number;

beforeAll(async () => {
  [database, smtp] = await Promise.all([createTestDatabase(), startMailServer()]);
  metricsPort = await freePort();
  server = await startProcess(database, {
    SMTP_URL: smtp.url,
    LOG_LEVEL: 'info',
    METRICS_PORT: String(metricsPort),
    PUBLIC_URL: 'https://food.example.test',
  });
});
afterAll(async () => {
  await server.stop('SIGKILL');
  await Promise.all([database.remove(), smtp.stop()]);
});

const api = () => supertest(server.url);
const logLines = () => (server.output().match(/^\{.*\}$/gm) ?? []).map((line) => JSON.parse(line));

async function logOf({ headers }: supertest.Response) {
  const find = () => logLines().find(({ requestId }) => requestId === headers['x-request-id']);
  await until(() => find() !== undefined);
  return find();
}

test('it says at start what is not set up', () => {
  for (const missing of ['Streets and landmarks', 'Push is off', 'TRUSTED_PROXIES is not set'])
    expect(server.output()).toContain(missing);
  expect(server.output()).not.toContain('Mail is off');
});

test('refused mail is shown to the operator, and the log holds no code, token or personal detail', async () => {
  smtp.inbox.isRefusing = true;
  const { owner, params } = await createTown(server.url).openShop({ name: 'Kusina ni Nena' });
  const body = { email: 'new.cook@example.test', isRider: false };
  const { inviteToken } = await owner.api.inviteStaff({ params, body });
  await api().post('/auth/code').send({ email: owner.email }).expect(200);
  await until(() => smtp.inbox.refused.some((mail) => mail.includes('Your code is')));
  const code = /Your code is (\d{6})/.exec(smtp.inbox.refused.join())?.[1] ?? '';
  await until(() => logLines().filter(({ cause }) => cause === 'EMESSAGE').length >= 2);

  const [outbox, reset] = await Promise.all([
    runCommand(['mail'], database),
    runCommand(['accounts', 'reset', ` ${owner.email.toUpperCase()}`], database),
  ]);
  for (const words of [owner.email, code, inviteToken, '451 Not now', '2 waiting, 0 failed'])
    expect(outbox.output).toContain(words);
  const token = /\/app\/reset\/(\S+)/.exec(reset.output)?.[1] ?? '';
  const used = await api()
    .post('/auth/resetByLink')
    .send({ token, password: PASSWORD })
    .expect(200);
  for (const path of [`/app/reset/${token}`, `/app/join/${inviteToken}`, `/%zz${token}`])
    await api().get(path);
  const search = await api().get('/restaurants?lat=14.65071&lng=121.10293&q=pancit');

  expect(await logOf(search)).toMatchObject({ method: 'GET', route: '/restaurants' });
  const { accessToken, refreshToken } = used.body;
  const secrets = [token, inviteToken, accessToken, refreshToken, PASSWORD, 'p@ss', 'p%40ss'];
  const details = [owner.email, body.email, owner.name, '14.65071', 'pancit'];
  for (const text of [...secrets, ...details]) expect(server.output()).not.toContain(text);
  expect(JSON.stringify(logLines().filter(({ requestId }) => requestId))).not.toContain(
    '127.0.0.1',
  );
  expect(server.output()).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('the commands refuse in one line what they cannot do', async () => {
  const wrongPassword = { SMTP_URL: smtp.url.replace('town:', 'town:not') };
  const results = await Promise.all([
    runCommand(['accounts', 'reset', 'nobody@example.test'], database),
    runCommand(['mail', 'test', 'me@example.test'], database, wrongPassword),
  ]);

  expect(results).toEqual([
    { status: 1, output: 'There is no account for nobody@example.test.\n' },
    { status: 1, output: expect.stringMatching(/^The mail was not sent: .*Wrong password\n$/) },
  ]);
});

test('metrics are on their own port only, and name routes and not ids', async () => {
  const id = '0b9f6c1e-6f0e-4f8e-9d53-0c5a3c1f7a10';
  await logOf(await api().get(`/orders/${id}`).expect(401));
  await api().get('/metrics').expect(404);

  const { text } = await supertest(`http://127.0.0.1:${metricsPort}`).get('/metrics').expect(200);

  expect(text).toContain(
    'food_delivery_request_seconds_count{method="GET",route="/orders/:orderId",status="401"} 1',
  );
  expect(text).toMatch(/^food_delivery_database_up 1$/m);
  expect(text).toMatch(/^process_resident_memory_bytes \d+$/m);
  expect(text).not.toContain(id);
});
