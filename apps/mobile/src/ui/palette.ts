import type { OrderStatus } from '@food-delivery/domain';

/** `solid` is readable on `soft` and on every plain ground, and `onSolid` is readable on it. */
interface Swatch {
  solid: string;
  soft: string;
}

export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'danger';

const lightHues = {
  stone: { solid: '#5C524A', soft: '#F0E9E0' },
  tomato: { solid: '#C42E14', soft: '#FFECE5' },
  mango: { solid: '#8F5400', soft: '#FFEFC2' },
  pandan: { solid: '#1A6E35', soft: '#DEF3DD' },
  lagoon: { solid: '#056A73', soft: '#D7F2F1' },
  sky: { solid: '#1B58C2', soft: '#E3EDFF' },
  ube: { solid: '#6B36B8', soft: '#EFE6FC' },
  berry: { solid: '#AE1240', soft: '#FDE5EB' },
};

type Hues = Record<keyof typeof lightHues, Swatch>;

const darkHues: Hues = {
  stone: { solid: '#CBC0B5', soft: '#342D28' },
  tomato: { solid: '#FF7F5E', soft: '#42201A' },
  mango: { solid: '#F8C455', soft: '#3B2C0E' },
  pandan: { solid: '#7CD492', soft: '#18331F' },
  lagoon: { solid: '#62D2D6', soft: '#113336' },
  sky: { solid: '#8FB7FF', soft: '#1A2A49' },
  ube: { solid: '#C5A4FA', soft: '#30224A' },
  berry: { solid: '#FF8FAB', soft: '#441A27' },
};

const lightColors = {
  ground: '#FBF7F1',
  surface: '#FFFFFF',
  sunken: '#F2EBE2',
  line: '#EAE2D7',
  edge: '#D6CBBD',
  outline: '#8F8479',
  text: '#201812',
  muted: '#695E55',
  onSolid: '#FFFFFF',
  touch: 'rgba(32, 24, 18, 0.06)',
  scrim: 'rgba(32, 24, 18, 0.5)',
  shadow: 'rgba(64, 36, 12, 0.16)',
};

type Colors = typeof lightColors;

const darkColors: Colors = {
  ground: '#15110E',
  surface: '#221C18',
  sunken: '#2F2823',
  line: '#38302A',
  edge: '#50463E',
  outline: '#84786D',
  text: '#F8F2EA',
  muted: '#B5A99D',
  onSolid: '#1B110C',
  touch: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

function buildTheme(colors: Colors, hues: Hues) {
  const tones: Record<Tone, Swatch> = {
    neutral: hues.stone,
    accent: hues.tomato,
    info: hues.sky,
    success: hues.pandan,
    warning: hues.mango,
    danger: hues.berry,
  };
  const status: Record<OrderStatus, Swatch> = {
    placed: hues.tomato,
    accepted: hues.sky,
    preparing: hues.mango,
    ready: hues.lagoon,
    out: hues.ube,
    delivered: hues.pandan,
    rejected: hues.berry,
    cancelled: hues.stone,
  };
  const tints = [hues.tomato, hues.mango, hues.pandan, hues.lagoon, hues.ube, hues.berry];
  return { colors, tones, status, tints };
}

export const themes = {
  light: buildTheme(lightColors, lightHues),
  dark: buildTheme(darkColors, darkHues),
};

export type Theme = typeof themes.light;
