import { signUp } from '../../test/people';
import { outcomeOf, setUpRace } from '../../test/race';
import type { TestServer } from '../../test/test-server';

const { first, second, overlap } = setUpRace();

const refresh = (server: TestServer, refreshToken: string) => () =>
  server.anonymous.post('/auth/refresh').send({ refreshToken });

test('the app and its background task refresh one token at once, and both stay signed in', async () => {
  const { refreshToken } = await signUp(first);

  const replies = await overlap(refresh(first, refreshToken), refresh(second, refreshToken));

  expect(replies.map(outcomeOf)).toEqual([200, 200]);
  for (const { body } of replies) {
    await first.anonymous.get('/me').auth(body.accessToken, { type: 'bearer' }).expect(200);
    await refresh(second, body.refreshToken)().expect(200);
  }
});

test('a delayed refresh that overlaps the use of its successor does not wind the session back', async () => {
  const { refreshToken: old } = await signUp(first);
  const successor = (await refresh(first, old)()).body.refreshToken;

  const replies = await overlap(refresh(first, successor), refresh(second, old));

  expect(replies.map(outcomeOf)).toEqual([200, 'unauthenticated']);
  await refresh(first, replies[0]?.body.refreshToken)().expect(200);
});
