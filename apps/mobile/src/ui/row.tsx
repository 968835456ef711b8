import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './stack';

interface RowProps extends StackProps {
  wraps?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wraps, style, ...props }: RowProps) {
  return (
    <Stack {...props} gap={gap} align={align} style={[styles.row, wraps && styles.wraps, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wraps: { flexWrap: 'wrap' },
});
