import { makeStyles } from './theme';
import { radius, space, stroke, target } from './tokens';
import { typography } from './typography';

// A line height pushes the text of a one-line input off centre on iOS.
const { lineHeight, ...inputFace } = typography.body;

export const useInputStyles = makeStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    backgroundColor: colors.surface,
    borderRadius: radius.md,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 ${stroke.thin}px ${colors.text}` },
  invalid: {
    borderColor: tones.danger.solid,
    boxShadow: `0 0 0 ${stroke.thin}px ${tones.danger.solid}`,
  },
  locked: { backgroundColor: colors.sunken, borderColor: colors.edge },
  input: {
    ...inputFace,
    flex: 1,
    minWidth: 0,
    minHeight: target.normal,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.md,
    color: colors.text,
    // The box around the input shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight, minHeight: target.normal * 2, textAlignVertical: 'top' },
}));
