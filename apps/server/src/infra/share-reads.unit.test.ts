import { setImmediate } from 'node:timers/promises';
import { shareReads } from './share-reads';

test('those who ask during a read share the next one, and never get the earlier value', async () => {
  const share = shareReads<number>();
  let price = 100;
  const read = jest.fn(() => setImmediate(price));

  const early = share('adobo', read);
  price = 120;
  const late = [share('adobo', read), share('adobo', read), share('adobo', read)];

  expect(await Promise.all([early, ...late])).toEqual([100, 120, 120, 120]);
  expect(read).toHaveBeenCalledTimes(2);
  price = 140;
  expect(await share('adobo', read)).toBe(140);
});

test('a failed read fails only those who shared it, and keys share nothing', async () => {
  const share = shareReads<string>();

  const outcomes = await Promise.allSettled([
    share('adobo', () => Promise.reject(new Error('Lost'))),
    share('adobo', () => Promise.resolve('Adobo')),
    share('sisig', () => Promise.resolve('Sisig')),
  ]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'Adobo' }, { value: 'Sisig' }]);
});
