import { en } from './en';
import { fil } from './fil';

interface Catalogue {
  readonly [key: string]: string | Catalogue;
}

const flatten = (catalogue: Catalogue, prefix = ''): [key: string, text: string][] =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const english = new Map(flatten(en));
const filipino = new Map(flatten(fil));

const otherForm = (key: string) => key.replace(/_one$/, '_other');
const placeholders = (text = '') => new Set(text.match(/{{.*?}}/g));

test('Filipino has the placeholders of the English, under every key', () => {
  // Filipino's one wording serves every count, so it needs what the English plural has:
  // the singular may leave the count out, as in "the day before".
  const expected = [...english.keys()].map((key) => [
    key,
    placeholders(english.get(otherForm(key))),
  ]);
  const actual = [...filipino].map(([key, text]) => [key, placeholders(text)]);

  expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
});

test('Filipino words both plural forms alike', () => {
  const singulars = [...filipino].filter(([key]) => key.endsWith('_one'));

  expect(singulars).not.toHaveLength(0);
  expect(singulars).toEqual(singulars.map(([key]) => [key, filipino.get(otherForm(key))]));
});
