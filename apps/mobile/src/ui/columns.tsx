import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './stack';
import { useIsWide } from './use-breakpoint';

/** Two columns in a wide window; on a phone, `side` follows `main`. Neither remounts on a resize. */
export function Columns({ main, side }: { main: ReactNode; side: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Stack gap="xl" style={isWide && styles.row}>
      <Stack gap="xl" style={isWide && styles.main}>
        {main}
      </Stack>
      <Stack gap="xl" style={isWide && styles.side}>
        {side}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 3 },
  side: { flex: 2 },
});
