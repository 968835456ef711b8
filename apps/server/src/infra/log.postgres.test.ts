import { sql } from 'kysely';
import { setUpServer } from '../../test/test-server';
import { describeForLog } from './log';

const server = setUpServer();

test('an error is logged with its cause and its place, and without what it quotes', async () => {
  const failureOf = (query: ReturnType<typeof sql>) =>
    query.execute(server.services.db).catch((error: unknown) => error);
  const errors = [
    await failureOf(sql`select ${'Nena Reyes'}::uuid`),
    await failureOf(sql`insert into users (email) values ('Nena Reyes')`),
    new Error('<nena@example.test> has no mailbox'),
  ].map(describeForLog);

  expect(errors).toMatchObject([
    { code: '22P02' },
    { code: '23502', message: expect.stringContaining('column "name"') },
    { message: '<[email]> has no mailbox', stack: expect.stringContaining('log.postgres.test') },
  ]);
  expect(JSON.stringify(errors)).not.toMatch(/nena/i);
});
