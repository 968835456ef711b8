import { PASSWORD, signUp } from '../../../../test/people';
import { setUpServer } from '../../../../test/test-server';
import { HOUR } from '../../../infra/clock';
import { spendTry } from '../../../infra/rate-limit';
import { PASSWORD_TRIES } from './limits';
import { issueResetToken } from './reset-links';

const server = setUpServer();
const NEW_PASSWORD = 'kare-kare-with-bagoong';

const issue = (email: string) => issueResetToken(server.services.db, email, server.clock.now());
const reset = (token: string | undefined, password = NEW_PASSWORD) =>
  server.anonymous.post('/auth/resetByLink').send({ token, password });
const signIn = (email: string, password: string) =>
  server.anonymous.post('/auth/signIn').send({ email, password });

test('a link lets a locked-out person back in, and ends their other sessions', async () => {
  const person = await signUp(server);
  for (let tries = 0; tries < PASSWORD_TRIES.max; tries += 1)
    await spendTry(server.services, PASSWORD_TRIES, person.email);
  const token = await issue(person.email);
  await person.get('/me').expect(200);
  await reset(token, 'short').expect(400);

  const { body } = await reset(token).expect(200);

  expect(body.user).toMatchObject({ id: person.id, isEmailVerified: false });
  await person.get('/me').expect(401);
  await signIn(person.email, PASSWORD).expect(401);
  await signIn(person.email, NEW_PASSWORD).expect(200);
});

test('a link works once, even when it is used twice at the same moment', async () => {
  const token = await issue((await signUp(server)).email);

  const replies = await Promise.all([reset(token), reset(token)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect((await reset(token)).body.code).toBe('reset-link-invalid');
});

test('a link ends with a newer link, with a change of password, and after a day', async () => {
  const person = await signUp(server);
  const [replaced, outdated] = [await issue(person.email), await issue(person.email)];
  await reset(replaced).expect(404);

  const change = { currentPassword: PASSWORD, password: PASSWORD };
  await person.post('/me/password', change).expect(204);
  await reset(outdated).expect(404);

  const expired = await issue(person.email);
  server.clock.advance(24 * HOUR);
  await reset(expired).expect(404);
  await server.runRoutines();
  expect(await server.services.db.selectFrom('resetLinks').selectAll().execute()).toEqual([]);
});
