import { writeFile } from 'node:fs/promises';
import wavefile from 'wavefile';

const RATE = 16_000;

/** Each is unlike the others in direction and pace, so that a cook can tell them apart by ear. */
const CHIMES = {
  cancelled: { hertz: [784, 622, 466, 349], secondsEach: 0.28 },
  notice: { hertz: [880, 880], secondsEach: 0.22 },
};

function note(hertz: number, seconds: number): number[] {
  const length = Math.round(RATE * seconds);
  return Array.from({ length }, (_, index) => {
    const phase = (2 * Math.PI * hertz * index) / RATE;
    // The third harmonic carries through a kitchen's noise on a phone's small speaker.
    const wave = 0.72 * Math.sin(phase) + 0.24 * Math.sin(3 * phase);
    const envelope = Math.min(1, index / 80) * (1 - index / length);
    return Math.round(wave * envelope * 32_767);
  });
}

for (const [name, { hertz, secondsEach }] of Object.entries(CHIMES)) {
  const file = new wavefile.WaveFile();
  file.fromScratch(
    1,
    RATE,
    '16',
    hertz.flatMap((pitch) => note(pitch, secondsEach)),
  );
  await writeFile(new URL(`../assets/sounds/${name}.wav`, import.meta.url), file.toBuffer());
}
