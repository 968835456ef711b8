import type { ReactNode } from 'react';
import { Stack } from './stack';
import { Text } from './text';

/** The middle of a row: its title, and a quieter line under it. */
export function Subtitled({ subtitle, children }: { subtitle?: string; children: ReactNode }) {
  return (
    <Stack gap="none" fills>
      {children}
      {subtitle ? (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}
