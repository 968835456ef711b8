import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { TestServer } from './test-server';

export const PASSWORD = 'sinigang-na-baboy';
export const HOME = { lat: 14.6507, lng: 121.1029 };

export const uniqueEmail = () => `${randomUUID()}@example.test`;

/** A new account. Its requests carry a token that is fresh by the test's clock. */
export async function signUp(server: TestServer, fields: object = {}) {
  const { body } = await server.anonymous
    .post('/auth/signUp')
    .send({
      email: uniqueEmail(),
      password: PASSWORD,
      name: 'Sample Customer',
      phone: '0917 123 4567',
      role: 'customer',
      ...fields,
    })
    .expect(201);
  const { id, email } = body.user as { id: string; email: string };
  const sessionId = server.services.accessTokens.verify(body.accessToken)?.sessionId ?? '';
  const token = () => server.services.accessTokens.sign(id, sessionId);
  const request =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string, input?: object) =>
      supertest(server.url)[method](path).auth(token(), { type: 'bearer' }).send(input);

  return {
    id,
    email,
    token,
    refreshToken: body.refreshToken as string,
    get: request('get'),
    post: request('post'),
    put: request('put'),
    patch: request('patch'),
    delete: request('delete'),
  };
}

export type Customer = Awaited<ReturnType<typeof newCustomer>>;

export async function newCustomer(server: TestServer, point = HOME) {
  const person = await signUp(server);
  const address = { label: 'Home', line: '12 Sampaguita Street', notes: 'Green gate', ...point };
  const { body } = await person.post('/addresses', address).expect(201);
  return { ...person, addressId: body.id as string };
}
