import { API_LEVEL, API_LEVEL_HEADER, OLDEST_API_LEVEL } from '@food-delivery/contract';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer();

const stating = (level: number | string) =>
  server.anonymous.get('/info').set(API_LEVEL_HEADER, String(level));

test.each([OLDEST_API_LEVEL, API_LEVEL, API_LEVEL + 1])('an app at level %i is served', (level) =>
  stating(level).expect(200),
);

test('a caller that states no level is served, as is the app of 0.1.0', async () => {
  await server.anonymous.get('/info').expect(200);
  await server.anonymous.get('/info').set('x-session-transport', 'body').expect(200);
});

test('an app below the oldest level is told so, before it is asked to sign in', async () => {
  const { body } = await server.anonymous
    .get('/me')
    .set(API_LEVEL_HEADER, String(OLDEST_API_LEVEL - 1))
    .expect(400);

  expect(body.code).toBe('app-too-old');
});

test.each(['', 'two', '1.5', '-1'])('the level "%s" is not valid', async (level) => {
  const { body } = await stating(level).expect(400);
  expect(body).toMatchObject({ code: 'invalid-input', errors: [{ field: API_LEVEL_HEADER }] });
});
