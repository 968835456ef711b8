import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { inkedWith, styleBy } from './style-by';
import { useInk, type Ink } from './theme';
import { typography, type TextVariant } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for money and timers. */
  isTabular?: boolean;
  isStruck?: boolean;
  headingLevel?: 1 | 2 | 3;
}

// The largest sizes are readable already, and doubled they would not fit a phone.
const growthLimits: Partial<Record<TextVariant, number>> = { hero: 1.3, display: 1.5, title: 1.7 };

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  isTabular,
  isStruck,
  headingLevel,
  style,
  ...props
}: TextProps) {
  const color = useInk(tone);
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={growthLimits[variant]}
      {...props}
      style={[
        styles.text,
        variants[variant],
        inkedWith(color),
        aligned(align),
        isTabular && styles.tabular,
        isStruck && styles.struck,
        style,
      ]}
    />
  );
}

const aligned = styleBy((textAlign: TextProps['align']) => ({ textAlign }));
const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // Lets long text wrap inside a row instead of pushing its neighbours out.
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
