import { storage } from '../platform/storage';
import { openStored, storedWord } from './stored';

const KEY = 'list';

/** Three builds: the second renamed the field, and the third made objects of its items. */
const renamed = ({ names }: { names: string[] }) => ({ items: names });
const wrapped = ({ items }: { items: string[] }) => ({ items: items.map((name) => ({ name })) });
const first = () => openStored<{ names: string[] }>(KEY);
const second = () =>
  openStored<{ items: string[] }>(KEY, {
    migrations: [renamed],
    merge: (own, setAside) => ({ items: [...new Set([...own.items, ...setAside.items])] }),
  });
const third = () => openStored(KEY, { migrations: [renamed, wrapped] });

test('a value goes through every migration since its version, and none twice', () => {
  storage.set(KEY, '{"names":["a"]}');
  expect(third().read()).toEqual({ items: [{ name: 'a' }] });

  second().write({ items: ['b'] });
  expect(second().read()).toEqual({ items: ['b'] });
  expect(third().read()).toEqual({ items: [{ name: 'b' }] });
});

test("after a rollback, a later build's value is neither read nor overwritten", () => {
  second().write({ items: ['a'] });
  const written = storage.get(KEY);

  expect(first().read()).toBeUndefined();
  first().write({ names: ['b'] });

  expect(first().read()).toEqual({ names: ['b'] });
  expect(storage.get(KEY)).toBe(written);
});

test('an old tab carries on from what it had, and the later build takes that in', () => {
  const oldTab = first();
  oldTab.write({ names: ['a'] });
  second().write({ items: ['a', 'b'] });

  expect(oldTab.read()).toEqual({ names: ['a'] });
  oldTab.write({ names: ['a', 'c'] });

  expect(second().read()).toEqual({ items: ['a', 'b', 'c'] });
  expect(storage.keys()).toEqual([KEY]);
});

test('removing a value leaves no version of it, in an old tab either', () => {
  const [oldTab, newTab] = [first(), second()];
  newTab.write({ items: ['a'] });
  oldTab.write({ names: ['b'] });
  storage.set(`${KEY}s`, '{}');

  newTab.remove();

  expect(oldTab.read()).toBeUndefined();
  expect(storage.keys()).toEqual([`${KEY}s`]);
});

test('a word that this build does not know reads as none', () => {
  const paper = storedWord('paper', ['58', '80']);
  paper.write('80');
  expect(paper.read()).toBe('80');

  storage.set('paper', 'A4');
  expect(paper.read()).toBeUndefined();
});
