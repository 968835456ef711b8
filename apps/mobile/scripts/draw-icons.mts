// Draws every app icon from the brand mark. Run it after changing the mark.
import sharp from 'sharp';
import { brand } from '../src/ui/brand';

interface Look {
  ground?: 'square' | 'rounded';
  /** How much of its usual size the mark takes. */
  scale?: number;
  /** One colour for the whole mark, where the system tints it. */
  ink?: string;
}

function draw(pixels: number, { ground, scale = 1, ink }: Look) {
  const { size } = brand;
  const corner = ground === 'rounded' ? brand.corner : 0;
  const inset = (size * (1 - scale)) / 2;
  const paths = brand.shapes.map(({ path, fill }) => `<path d="${path}" fill="${ink ?? fill}"/>`);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
      <rect width="${size}" height="${size}" rx="${corner}" fill="${ground ? brand.ground : 'none'}"/>
      <g fill-rule="evenodd" transform="translate(${inset} ${inset}) scale(${scale})">${paths.join('')}</g>
    </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

// Android's launchers may crop an adaptive icon to the middle 61%.
const adaptiveScale = 0.62;
const white = '#FFFFFF';

await Promise.all([
  // The App Store refuses an icon with an alpha channel.
  draw(1024, { ground: 'square' }).removeAlpha().toFile('assets/icons/icon.png'),
  draw(1024, { scale: adaptiveScale }).toFile('assets/icons/adaptive-icon.png'),
  draw(1024, { scale: adaptiveScale, ink: white }).toFile('assets/icons/monochrome-icon.png'),
  draw(96, { scale: 1.25, ink: white }).toFile('assets/icons/notification-icon.png'),
  draw(512, { ground: 'square', scale: 0.9 }).toFile('public/icons/icon-512.png'),
  draw(192, { ground: 'square', scale: 0.9 }).toFile('public/icons/icon-192.png'),
  draw(48, { ground: 'rounded', scale: 1.1 }).toFile('public/icons/favicon.png'),
]);
