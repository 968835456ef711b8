import { StyleSheet } from 'react-native';
import { type Scheme, useScheme } from './color-scheme';
import { themes, type Theme, type Tone } from './palette';

export type Ink = 'default' | 'muted' | 'onSolid' | Tone;

export function useTheme(): Theme {
  return themes[useScheme()];
}

/** The colour of a text or an icon. */
export function useInk(ink: Ink): string {
  const { colors, tones } = useTheme();
  if (ink === 'default') return colors.text;
  if (ink === 'muted' || ink === 'onSolid') return colors[ink];
  return tones[ink].solid;
}

/** Makes a hook whose styles are built once for each colour scheme, on first use. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme) =>
    (built[scheme] ??= StyleSheet.create(build(themes[scheme])));

  return function useStyles(): Styles {
    return stylesFor(useScheme());
  };
}
