import { Platform, type TextStyle } from 'react-native';

// A browser shows its own font until Inter arrives; phones have Inter built in.
export const fontFamily = Platform.select({
  web: 'Inter, system-ui, sans-serif',
  default: 'Inter',
});

/** The only weights that ship with the app. */
export const fontWeight = { regular: '400', strong: '600', heavy: '800' } as const;

function face(size: number, line: number, weight: keyof typeof fontWeight, tracking = 0) {
  return {
    fontFamily,
    fontSize: size,
    lineHeight: line,
    fontWeight: fontWeight[weight],
    letterSpacing: tracking,
  } satisfies TextStyle;
}

export const typography = {
  hero: face(44, 48, 'heavy', -1.4),
  display: face(32, 38, 'heavy', -0.9),
  title: face(24, 30, 'heavy', -0.6),
  heading: face(19, 24, 'heavy', -0.35),
  large: face(18, 24, 'strong', -0.25),
  strong: face(16, 22, 'strong', -0.15),
  body: face(16, 22, 'regular', -0.15),
  label: face(14, 20, 'strong', -0.05),
  small: face(14, 20, 'regular', -0.05),
  caption: face(12, 16, 'strong'),
};

export type TextVariant = keyof typeof typography;
