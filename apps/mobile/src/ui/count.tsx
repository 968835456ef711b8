import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

const largestShown = 99;

interface CountProps {
  value: number;
  /** There are more than have been counted. */
  hasMore?: boolean;
  tone?: 'accent' | 'neutral';
}

export function Count({ value, hasMore = false, tone = 'accent' }: CountProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].solid }]}>
      <Text variant="caption" tone="onSolid" isTabular maxFontSizeMultiplier={1.4}>
        {hasMore || value > largestShown ? `${Math.min(value, largestShown)}+` : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
  },
});
