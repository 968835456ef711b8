import { makeStyles, type Ink } from './theme';
import { stroke } from './tokens';

export type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger';

export const buttonInk: Record<ButtonVariant, Ink> = {
  primary: 'onSolid',
  secondary: 'default',
  quiet: 'accent',
  danger: 'danger',
};

export const useButtonFills = makeStyles(({ colors, tones }) => ({
  primary: { backgroundColor: tones.accent.solid },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: stroke.thin,
    borderColor: colors.edge,
  },
  quiet: {},
  // Soft, so that it is never taken for the red primary button.
  danger: { backgroundColor: tones.danger.soft },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.sunken },
}));
