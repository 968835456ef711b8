// Cuts Inter down to what browsers need. Run it after changing the weights or the characters.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const { resolve } = createRequire(import.meta.url);
const faces = ['400Regular', '600SemiBold', '800ExtraBold'];

const latin1 = String.fromCharCode(...Array.from({ length: 0xe0 }, (_, index) => 0x20 + index));
const characters = `${latin1}₱€‘’“”–—−…•←→↑↓\u2009\u202f`;

for (const face of faces) {
  const font = await readFile(resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`));
  const subset = await subsetFont(font, characters, {
    targetFormat: 'woff2',
    keepFeatures: ['kern', 'tnum'],
  });
  await writeFile(`public/fonts/inter-${parseInt(face)}.woff2`, subset);
}

// MapLibre on phones draws street names from a font file, and reads no WOFF2.
const regular = await readFile(resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'));
const mapFont = await subsetFont(regular, characters, {
  targetFormat: 'sfnt',
  keepFeatures: ['kern'],
});
await writeFile('public/fonts/inter-map.ttf', mapFont);

await copyFile(resolve('@expo-google-fonts/inter/LICENSE_FONT'), 'public/fonts/LICENSE.txt');
