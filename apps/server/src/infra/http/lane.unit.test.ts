import { setImmediate as settle } from 'node:timers/promises';
import { ALWAYS_WAITING, createLane, MAX_WAITING, RUNNING_AT_ONCE } from './lane';

/** How many can wait in a lane whose turns have been taking this long. */
async function roomAfterTurnsOf(turnMs: number) {
  let time = 0;
  const lane = createLane({ now: () => new Date(time) });
  for (let turns = 0; turns < 500; turns += 1) {
    const endTurn = await lane.takeTurn();
    time += turnMs;
    endTurn();
    await settle();
  }

  let joined = 0;
  for (; !lane.isFull() && joined < 2 * MAX_WAITING; joined += 1) {
    void lane.takeTurn();
    await settle();
  }
  return joined - RUNNING_AT_ONCE;
}

test.each([
  ['a fast server lets a burst wait, up to a bound', 1, MAX_WAITING],
  ['a busy server takes two seconds of work', 60, 667],
  ['even a very slow server takes a short line', 5_000, ALWAYS_WAITING],
])('%s', async (_behaviour, turnMs, room) => {
  expect(await roomAfterTurnsOf(turnMs)).toBe(room);
});
