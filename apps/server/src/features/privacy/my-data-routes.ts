import { Readable } from 'node:stream';
import { myDataEndpoints } from '@food-delivery/contract';
import { DAY } from '../../infra/clock';
import { type Caller, implement } from '../../infra/http/routes';
import { spendTry } from '../../infra/rate-limit';
import type { Services } from '../../infra/services';
import { historiesOf, readBelongings } from './my-data-store';

const DOWNLOADS = { name: 'my-data', max: 10, windowSeconds: DAY };

/** Written as it is read, so a rider's years of deliveries take no more memory than a week's. */
async function* myData(
  { db, installation }: Services,
  { sessionId, ...account }: Caller,
): AsyncGenerator<string> {
  const head = {
    about: `Amounts are in hundredths of ${installation.currency}.`,
    account,
    ...(await readBelongings(db, account.id)),
  };
  yield JSON.stringify(head, null, 2).replace(/\n}$/, '');

  for (const [name, read] of Object.entries(historiesOf(db, account.id))) {
    yield `,\n  "${name}": [`;
    let separator = '';
    for (
      let rows: { id: string }[] = await read();
      rows.length > 0;
      rows = await read(rows.at(-1)?.id)
    ) {
      yield separator + rows.map((row) => `\n    ${JSON.stringify(row)}`).join(',');
      separator = ',';
    }
    yield ']';
  }
  yield '\n}\n';
}

export const myDataRoutes = implement(myDataEndpoints, {
  async downloadMyData({ caller, reply }, services) {
    await spendTry(services, DOWNLOADS, caller.id);
    reply.header('content-disposition', 'attachment; filename="my-data.json"');
    return Readable.from(myData(services, caller), { objectMode: false });
  },
});
