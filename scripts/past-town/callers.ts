// Plain HTTP and not the contract's client, which is today's and may not fit an earlier release.
import assert from 'node:assert/strict';
import { PASSWORD } from '../../packages/contract/test/town';

/** A request with an Idempotency-Key, exactly as it was sent, and its outcome. */
interface KeyedRequest {
  by: string;
  key: string;
  path: string;
  body?: object;
  status: number;
  /** What it made or changed. */
  id?: string;
  /** The code that it was refused with. */
  refusal?: string;
}

export type Caller = Awaited<ReturnType<Callers['signUp']>>;
export type Callers = ReturnType<typeof createCallers>;

export function createCallers(serverUrl: string) {
  const requests: KeyedRequest[] = [];

  const send = (method: string, path: string, body?: object, headers?: object) =>
    fetch(serverUrl + path, {
      method,
      headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
    });

  const callWith =
    (headers?: object) =>
    async <Reply = { id: string }>(method: string, path: string, body?: object) => {
      const response = await send(method, path, body, headers);
      // Not `text()`, which drops a CSV's byte order mark.
      const text = Buffer.from(await response.arrayBuffer()).toString();
      assert.ok(response.ok, `${method} ${path}: ${text}`);
      const isJson = response.headers.get('content-type')?.includes('json');
      return (isJson ? JSON.parse(text) : text) as Reply;
    };

  async function signUp(handle: string, name: string, role = 'customer') {
    const email = `${handle.toLowerCase()}@example.test`;
    const { user, accessToken, refreshToken } = await callWith()<{
      user: { id: string };
      accessToken: string;
      refreshToken: string;
    }>('POST', '/auth/signUp', { email, password: PASSWORD, name, phone: '0917 123 4567', role });
    const authorization = `Bearer ${accessToken}`;

    /** Posts with a new key, and fails unless the outcome is success or the refusal that is named. */
    async function sendOnce(path: string, body?: object, refusal?: string) {
      const key = `key-${requests.length + 1}`;
      const response = await send('POST', path, body, { authorization, 'idempotency-key': key });
      const reply = (await response.json()) as { id: string; code?: string };
      assert.equal(reply.code, refusal, `POST ${path}: ${JSON.stringify(reply)}`);
      requests.push({
        by: handle,
        key,
        path,
        body,
        status: response.status,
        id: reply.id,
        refusal,
      });
      return reply;
    }
    return { id: user.id, email, refreshToken, call: callWith({ authorization }), sendOnce };
  }

  return { requests, signUp, callWith };
}
