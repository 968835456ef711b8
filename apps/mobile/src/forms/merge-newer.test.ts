import { mergeNewer } from './merge-newer';

const large = (priceDelta: number) => ({ id: 'large', priceDelta });
const small = (priceDelta: number) => ({ id: 'small', priceDelta });

test.each([
  ['an untouched value follows', 1, 1, 2, 2, []],
  ['typing stays', 1, 3, 1, 3, []],
  ['the same change twice is no clash', 1, 2, 2, 2, []],
  ['two changes clash, and typing stays', 1, 3, 2, 3, ['it']],
  [
    'two days merge',
    { mon: [1], tue: [1] },
    { mon: [2], tue: [1] },
    { mon: [1], tue: [] },
    { mon: [2], tue: [] },
    [],
  ],
  [
    'two choices merge',
    [small(0), large(9)],
    [small(1), large(9)],
    [small(0), large(8)],
    [small(1), large(8)],
    [],
  ],
  [
    'one choice clashes by itself',
    [large(9)],
    [large(7)],
    [large(8)],
    [large(7)],
    ['it.0.priceDelta'],
  ],
  [
    'a reordered list clashes whole',
    [small(0), large(9)],
    [small(1), large(9)],
    [large(9), small(0)],
    [small(1), large(9)],
    ['it'],
  ],
])('%s', (_name, seen, typed, newer, value, clashes) => {
  expect(mergeNewer({ seen, typed, newer }, 'it')).toEqual({ value, clashes });
});
