import argon2 from 'argon2';
import { startMailServer } from '../../../../test/mail-server';
import { PASSWORD, signUp, uniqueEmail } from '../../../../test/people';
import { setUpServer } from '../../../../test/test-server';
import { readConfig } from '../../../infra/config';
import { smtpSender } from '../../notifications';

const server = setUpServer();

type Person = Awaited<ReturnType<typeof signUp>>;

const post = (path: string, body: object) => server.anonymous.post(`/auth/${path}`).send(body);
const me = (token: string) => server.anonymous.get('/me').auth(token, { type: 'bearer' });

async function codeFor(email: string) {
  await post('code', { email }).expect(200);
  await server.runRoutines();
  return /\d{6}/.exec(server.mail.findLast(({ to }) => to === email)?.body ?? '')?.[0] ?? '';
}

test.each([
  ['0917 123 4567', '+639171234567'],
  ['9171234567', '+639171234567'],
  ['+63 0917 123 4567', '+639171234567'],
  ['0895 123 4567', '+638951234567'],
  ['(02) 8123 4567', '+63281234567'],
])('the phone %s is kept as %s', async (phone, kept) => {
  expect((await (await signUp(server, { phone })).get('/me')).body.phone).toBe(kept);
});

test("an email is one account however it is typed, and the token's subject is its id", async () => {
  const { id, email } = await signUp(server);
  const typed = ` ${email.toUpperCase()} `;

  const { body } = await post('signIn', { email: typed, password: PASSWORD }).expect(200);
  await post('signUp', {
    email: typed,
    password: PASSWORD,
    name: 'A',
    phone: '09171234567',
    role: 'owner',
  }).expect(409);

  expect(JSON.parse(Buffer.from(body.accessToken.split('.')[1], 'base64url').toString()).sub).toBe(
    id,
  );
  expect(JSON.stringify(body)).not.toMatch(/argon2|sessionId/);
  server.clock.advance(15 * 60);
  await me(body.accessToken).expect(401);
});

test('after twenty wrong passwords the account must wait', async () => {
  const { email } = await signUp(server);
  for (let tries = 0; tries < 20; tries += 1)
    await post('signIn', { email, password: 'wrong' }).expect(401);

  await post('signIn', { email, password: PASSWORD }).expect(429).expect('retry-after', /^\d+$/);
  server.clock.advance(15 * 60);
  await post('signIn', { email, password: PASSWORD }).expect(200);
});

test('a refresh token works until its successor is used, and not after sign-out', async () => {
  const person = await signUp(server);
  const refresh = async (refreshToken: string) =>
    (await post('refresh', { refreshToken }).expect(200)).body.refreshToken;

  const lost = await refresh(person.refreshToken);
  expect(await refresh(person.refreshToken)).toBe(lost);
  const third = await refresh(lost);
  await post('refresh', { refreshToken: person.refreshToken }).expect(401);
  await post('refresh', { refreshToken: third.replace('.2.', '.3.') }).expect(401);

  await post('signOut', { refreshToken: third }).expect(204);
  await post('refresh', { refreshToken: third }).expect(401);
  await person.get('/me').expect(401);
});

test("a browser's refresh token is only in a cookie, which is useless without the app's header", async () => {
  const { email } = await signUp(server);

  const { body, headers } = await post('signIn', { email, password: PASSWORD }).set(
    'x-session-transport',
    'cookie',
  );
  const cookie = headers['set-cookie']?.[0] ?? '';

  expect(body.refreshToken).toBeUndefined();
  expect(cookie).toMatch(/HttpOnly.*SameSite=Strict/);
  await post('refresh', {}).set('cookie', cookie).expect(401);
  await post('refresh', {}).set({ cookie, 'x-session-transport': 'cookie' }).expect(200);
});

test('a device token follows whoever signed in last, and goes at sign-out', async () => {
  const [cook, customer] = [await signUp(server), await signUp(server)];
  const holders = () => server.services.db.selectFrom('deviceTokens').select('userId').execute();

  for (const person of [cook, customer])
    await person.put('/me/device', { token: 'phone', platform: 'android' }).expect(204);
  expect(await holders()).toEqual([{ userId: customer.id }]);
  await post('signOut', { refreshToken: customer.refreshToken }).expect(204);
  expect(await holders()).toEqual([]);
});

describe('email codes', () => {
  test('sign up someone new, once, who then gives their details', async () => {
    const email = uniqueEmail();
    const code = await codeFor(email);

    const { body } = await post('code', {
      email,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    }).expect(200);
    await post('code', { email, code }).expect(400);
    const details = { name: 'New Owner', phone: '09171234567', role: 'owner' };
    const completed = await server.anonymous
      .patch('/me')
      .auth(body.accessToken, { type: 'bearer' })
      .send(details);

    expect(body.user).toMatchObject({ name: '', hasPassword: false, isEmailVerified: true });
    expect(completed.body).toMatchObject({ name: 'New Owner', role: 'owner' });
  });

  test('expire, and allow five guesses however fast they come', async () => {
    const [slow, guessed] = [uniqueEmail(), uniqueEmail()];
    const [slowCode, code] = [await codeFor(slow), await codeFor(guessed)];

    const guesses = await Promise.all(
      Array.from({ length: 8 }, () => post('code', { email: guessed, code: 'wrong' })),
    );
    expect(guesses.filter(({ status }) => status === 400)).toHaveLength(5);
    await post('code', { email: guessed, code }).expect(429);
    server.clock.advance(600);
    await post('code', { email: slow, code: slowCode }).expect(400);
  });

  test('as first proof, shut out whoever signed up with the address', async () => {
    const squatter = await signUp(server);
    const { email } = squatter;

    const { body } = await post('code', { email, code: await codeFor(email) }).expect(200);

    expect(body.wasPasswordRemoved).toBe(true);
    await squatter.get('/me').expect(401);
    await post('signIn', { email, password: PASSWORD }).expect(401);
  });

  test('as proof from inside a session, keep the password', async () => {
    const person = await signUp(server);
    const { email } = person;

    await person.post('/auth/code', { email, code: await codeFor(email) }).expect(200);
    await post('code', { email, code: await codeFor(email) }).expect(200);

    expect((await person.get('/me').expect(200)).body).toMatchObject({
      hasPassword: true,
      isEmailVerified: true,
    });
  });

  test('reset a password and end the other sessions', async () => {
    const person = await signUp(server);
    const { email } = person;

    await post('resetPassword', {
      email,
      code: await codeFor(email),
      password: 'another password',
    }).expect(200);

    await person.get('/me').expect(401);
    await post('signIn', { email, password: 'another password' }).expect(200);
  });
});

test.each([
  ['signs in', (person: Person) => post('signIn', { email: person.email, password: PASSWORD })],
  [
    'changes it',
    (person: Person) =>
      person.post('/me/password', { password: 'kept by them', currentPassword: PASSWORD }),
  ],
])('someone who %s with the old password during a reset is refused', async (_action, attempt) => {
  const person = await signUp(server);
  const reset = {
    email: person.email,
    code: await codeFor(person.email),
    password: 'another password',
  };
  const { verify } = argon2;
  jest.spyOn(argon2, 'verify').mockImplementationOnce(async (hash, password) => {
    await post('resetPassword', reset).expect(200);
    return verify(hash, password);
  });

  await attempt(person).expect(401);

  await post('signIn', reset).expect(200);
});

test('changing a password needs the present one', async () => {
  const person = await signUp(server);

  await person
    .post('/me/password', { password: 'another password', currentPassword: 'wrong' })
    .expect(400);
  await person
    .post('/me/password', { password: 'another password', currentPassword: PASSWORD })
    .expect(204);

  await person.get('/me').expect(200);
  await post('signIn', { email: person.email, password: PASSWORD }).expect(401);
});

test('mail goes out over SMTP, and a subject cannot add a header', async () => {
  const smtp = await startMailServer();

  await smtpSender(readConfig({ SMTP_URL: smtp.url }))?.(
    'cook@example.test',
    'Join\r\nBcc: x@example.test',
    'Hello',
  );
  await smtp.stop();

  expect(smtp.inbox.accepted).toEqual([expect.stringMatching(/^To: cook@example.test\r$/m)]);
  expect(smtp.inbox.accepted[0]).not.toMatch(/^Bcc/m);
});
