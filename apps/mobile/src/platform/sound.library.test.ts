import { loadRealLibrary } from '../../test/real-library';

const calls: unknown[] = [];
const players: AudioPlayer[] = [];
const note = (name: string) => () => void calls.push(name);

class AudioPlayer {
  loop = false;
  play = note('play');
  pause = note('pause');
  remove = note('remove');
  release = note('release');
  seekTo = (seconds: number) => Promise.resolve(calls.push({ seconds }));

  constructor(readonly source: object) {
    players.push(this);
  }

  // The library wraps this as it loads.
  replace() {
    calls.push('replace');
  }
}

loadRealLibrary('expo-audio', {
  ExpoAudio: {
    AudioPlayer,
    AudioRecorder: jest.fn(),
    setAudioModeAsync: (mode: object) => Promise.resolve(calls.push(mode)),
  },
});
const { playOnce, startRinging, stopRinging } = jest.requireActual('./sound');

// Android's player does nothing on a silenced phone without the first, and iOS refuses the second alone.
const AUDIBLE = { playsInSilentMode: true, interruptionMode: 'duckOthers' };
const BUNDLED_FILE = { assetId: expect.any(Number), uri: expect.any(String) };

const settle = () => new Promise(setImmediate);

beforeEach(() => void (calls.length = players.length = 0));

test('the ring loops a bundled file past the silent switch, and its player is freed', async () => {
  startRinging();
  await settle();
  stopRinging();

  expect(players).toMatchObject([{ loop: true, source: BUNDLED_FILE }]);
  expect(calls).toEqual([AUDIBLE, 'play', 'pause', 'remove', 'release']);
});

test('a chime keeps one player, which is rewound since it stays at the end', async () => {
  for (const times of [1, 2]) {
    playOnce('notice');
    await settle();
    expect(calls).toEqual(
      Array(times)
        .fill([AUDIBLE, { seconds: 0 }, 'play'])
        .flat(),
    );
  }
  expect(players).toMatchObject([{ loop: false, source: BUNDLED_FILE }]);
});
