import sharp from 'sharp';

const HEIGHT = 760;
const GAP = 20;
const CORNER = 20;
const MAT = '#E9E0D3';

async function framed(picture: Buffer) {
  const { data, info } = await sharp(picture)
    .resize({ height: HEIGHT })
    .toBuffer({ resolveWithObject: true });
  const size = `width="${info.width}" height="${HEIGHT}"`;
  const corners = Buffer.from(`<svg ${size}><rect ${size} rx="${CORNER}"/></svg>`);
  const input = await sharp(data)
    .composite([{ input: corners, blend: 'dest-in' }])
    .toBuffer();
  return { input, width: info.width };
}

/** Lays screens in a row, at one height. */
export async function sideBySide(pictures: Buffer[]) {
  const layers = [];
  let left = GAP;
  for (const { input, width } of await Promise.all(pictures.map(framed))) {
    layers.push({ input, left, top: GAP });
    left += width + GAP;
  }
  const mat = { width: left, height: HEIGHT + 2 * GAP, channels: 3, background: MAT } as const;
  return sharp({ create: mat }).composite(layers);
}
