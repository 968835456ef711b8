import { type Endpoint, endpoints, WEBHOOK_TOKEN_HEADER } from '@food-delivery/contract';
import { assembleCast, type Cast } from '../../test/access/cast';
import type { Request } from '../../test/access/example';
import { admittedTo, EXPECTED } from '../../test/access/expected-answers';
import { exampleOf, setUpStage } from '../../test/access/stage';
import {
  oddValuesFor,
  placesIn,
  toJson,
  withValueAt,
  wrongValuesFor,
} from '../../test/access/wrong-values';

const { server, call, takeWrites } = setUpStage({ PAYMENT_WEBHOOK_TOKEN: 'the-token' });
let sharedCast: Cast;
beforeAll(async () => void (sharedCast = await assembleCast(server)));

const everyEndpoint = Object.entries<Endpoint>(endpoints);
const withInput = everyEndpoint.filter(([, endpoint]) => placesIn(endpoint).length > 0);
const brief = (value: unknown) => toJson([value], 1).slice(1, -1).slice(0, 40);

/** Makes right requests and sends them, spoilt or not, as someone who has the right to. */
function senderOf(name: string, endpoint: Endpoint, cast = sharedCast) {
  const admitted = EXPECTED.flatMap(({ row, answers }) =>
    row === name ? admittedTo(answers) : [],
  );
  const caller = cast.people[admitted.find((who) => who !== 'anonymous') ?? 'owner'];
  const headers = { [WEBHOOK_TOKEN_HEADER]: 'the-token' };
  return {
    example: async () => exampleOf(name, cast, caller),
    send: ({ body, ...request }: Request) => {
      const json = typeof body === 'object' ? toJson(body) : body;
      const all = { ...headers, ...request.headers };
      return call(endpoint, { ...request, body: json, headers: all }, cast, caller);
    },
  };
}

test('every text, list and number in an input has an upper limit', () => {
  const unlimited = withInput.flatMap(([name, endpoint]) =>
    placesIn(endpoint)
      .filter(({ type, isChoice }) => ['string', 'array', 'number'].includes(type) && !isChoice)
      .flatMap(({ max, path }) => (max === undefined ? `${name} ${path}` : [])),
  );

  expect(unlimited).toEqual([]);
});

test.each(withInput)('%s names each field that breaks a rule', async (name, endpoint) => {
  const { example, send } = senderOf(name, endpoint);
  const right = await example();
  const faults: string[] = [];
  await takeWrites();

  for (const place of placesIn(endpoint)) {
    const field = place.path.replace(/^\w+\./, '');
    const tries = wrongValuesFor(place, right).map(async (value) => {
      const { status, body } = await send(withValueAt(right, place.path, value));
      const isNamed = body?.errors?.some((error: { field: string }) => error.field === field);
      if (status !== 400 || !isNamed) faults.push(`${place.path} = ${brief(value)}: ${status}`);
    });
    await Promise.all(tries);
  }

  expect(faults).toEqual([]);
  expect(await takeWrites()).toEqual([]);
});

test.each(everyEndpoint)('%s refuses a malformed path or body', async (name, endpoint) => {
  const params = endpoint.path.match(/(?<=:)(?!version)\w+/g) ?? [];
  if (params.length === 0 && !endpoint.body && !endpoint.upload) return;
  const { example, send } = senderOf(name, endpoint);
  const right = await example();
  const bodies = [
    '{',
    '[]',
    '"text"',
    '{"__proto__":{"a":1}}',
    `${'['.repeat(9e4)}${']'.repeat(9e4)}`,
  ];
  const form = (boundary: string) => ({ 'content-type': `multipart/form-data${boundary}` });
  const requests: Request[] = [
    ...params.flatMap((param) =>
      ['\u0000', "' or 1=1", 'x'.repeat(500), '../../me'].map((value) =>
        withValueAt(right, `params.${param}`, value),
      ),
    ),
    ...(endpoint.body ? bodies.map((body) => ({ ...right, body })) : []),
    ...(endpoint.upload
      ? [
          { body: '{}' },
          { file: Buffer.alloc(0) },
          { body: 'junk', headers: form('') },
          {
            body: '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
            headers: form('; boundary=b'),
          },
        ]
      : []),
  ];
  await takeWrites();

  const replies = await Promise.all(requests.map(send));

  expect(
    replies.filter(({ status, body }) => status < 400 || status >= 500 || !body?.code),
  ).toEqual([]);
  expect(await takeWrites()).toEqual([]);
});

/** A success here changes who the caller is, or whether the restaurant takes orders. */
const NEEDS_OWN_CAST = ['setPassword', 'deleteMe', 'updateRestaurant', 'setPaymentAccounts'];

test.each(withInput)('%s takes an odd value whole or not at all', async (name, endpoint) => {
  const cast = NEEDS_OWN_CAST.includes(name) ? await assembleCast(server) : sharedCast;
  const { example, send } = senderOf(name, endpoint, cast);
  const places = placesIn(endpoint);
  const objects = places.filter(({ type }) => type === 'object').map(({ path }) => path);
  const changes = [
    ...places.flatMap((place) => oddValuesFor(place).map((value) => [place.path, value] as const)),
    // Every object inherits these names, so a careless look-up finds a field that is not one.
    ...[endpoint.body ? 'body' : 'query', ...objects].map(
      (path) => [`${path}.valueOf`, 1] as const,
    ),
  ];
  const faults: string[] = [];
  let right: Request | undefined;

  for (const [path, value] of changes) {
    if (!right) {
      right = await example();
      await takeWrites();
    }
    const { status } = await send(withValueAt(right, path, value));
    const writes = await takeWrites();
    if (status >= 500 || (status >= 400 && writes.length > 0))
      faults.push(`${path} = ${brief(value)}: ${status}, wrote [${writes.join()}]`);
    if (writes.length > 0) right = undefined;
  }

  expect(faults).toEqual([]);
});
