import { statSync } from 'node:fs';
import path from 'node:path';
import supertest from 'supertest';
import { contentsOf, fillTown } from '../../../test/backup';
import { runCommand } from '../../../test/command';
import { createTestDatabase } from '../../../test/database';
import { startTestServer } from '../../../test/test-server';

test('a town moves from PostgreSQL to the embedded database and back, and every table is the same', async () => {
  const [first, last] = [await createTestDatabase(), await createTestDatabase()];
  const embedded = { dataDir: path.join(first.dataDir, 'embedded') };
  const file = path.join(first.dataDir, 'town.backup');
  const succeeded = (words: string) => ({ status: 0, output: expect.stringContaining(words) });
  let server = await startTestServer(first);
  try {
    const { shop, customer, photoUrl } = await fillTown(server);
    const photo = (await server.anonymous.get(photoUrl).expect(200)).body;
    const original = await contentsOf(first);

    expect(await runCommand(['backup', file], first)).toEqual(succeeded('Saved'));
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(await runCommand(['restore', file], embedded)).toEqual(succeeded('Restored'));
    expect(await contentsOf(embedded)).toEqual(original);

    expect(await runCommand(['backup', file], embedded)).toEqual(succeeded('to itself for'));
    expect(await runCommand(['restore', file], last)).toEqual(succeeded('Restored'));
    expect(await contentsOf(last)).toEqual(original);
    expect(original.orders).toHaveLength(3);

    await server.stop();
    server = await startTestServer(last);
    const next = await supertest(server.url)
      .post('/orders')
      .auth(customer.token(), { type: 'bearer' })
      .send(shop.cart(customer))
      .expect(201);
    expect(next.body.number).toBe('3');
    expect((await server.anonymous.get(photoUrl).expect(200)).body).toEqual(photo);
  } finally {
    await server.stop();
    await Promise.all([first.remove(), last.remove()]);
  }
}, 180_000);
