import { exclusively } from './exclusive';

test('tasks of one name never overlap, even after one fails', async () => {
  const log: string[] = [];
  const failing = exclusively('refresh', async () => {
    await new Promise((resolve) => setTimeout(resolve));
    log.push('first ends');
    throw new Error('Refused');
  });
  const next = exclusively('refresh', () => Promise.resolve(log.push('second begins')));

  await expect(failing).rejects.toThrow('Refused');
  await next;
  expect(log).toEqual(['first ends', 'second begins']);
});

test('a task does not wait for one of another name', async () => {
  void exclusively('stuck', () => new Promise(() => undefined));
  expect(await exclusively('free', () => Promise.resolve('done'))).toBe('done');
});
