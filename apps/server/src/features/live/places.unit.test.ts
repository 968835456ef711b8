import { readConfig } from '../../infra/config';
import { createPlaces } from './places';

test('a flood of sockets that say nothing cuts the oldest of them, never the newest', () => {
  const { whileSilent } = createPlaces(readConfig({}));
  const cut: number[] = [];

  const leaves = [0, 1].map((number) => whileSilent(() => cut.push(number)));
  leaves[0]?.();
  for (let number = 2; number < 2_003; number += 1) whileSilent(() => cut.push(number));

  expect(cut).toEqual([1, 2]);
});
