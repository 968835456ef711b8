import { findByWords } from './word-matcher';

const NAMES = [
  'Halo-halo',
  'Kare Kare',
  'Tapsilog',
  'Spaghetti',
  'Lugaw',
  'Lugar Special',
  'Piña Juice',
  'Super Iced Tea',
  'Chef’s Adobo',
];

test.each([
  ['  ', NAMES],
  ['halo halo', ['Halo-halo']],
  ['halohalo', ['Halo-halo']],
  ['karekare', ['Kare Kare']],
  ['silog', ['Tapsilog']],
  ['juice PINA', ['Piña Juice']],
  ["chef's", ['Chef’s Adobo']],
  ['spageti', ['Spaghetti']],
  ['adboo', ['Chef’s Adobo']],
  ['lugaw', ['Lugaw']],
  ['perice', []],
  ['?!', []],
])('"%s" finds %j', (q, expected) => {
  expect(findByWords(NAMES, q, (name) => name)).toEqual(expected);
});
