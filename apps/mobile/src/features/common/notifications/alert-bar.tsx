import type { ComponentProps } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../ui/banner';
import { Stack } from '../../../ui/stack';
import { space } from '../../../ui/tokens';

export type Alert = ComponentProps<typeof Banner> & { kind: string };

/** News from work, above whichever screen is open. */
export function AlertBar({ alerts }: { alerts: Alert[] }) {
  const { top } = useSafeAreaInsets();
  if (alerts.length === 0) return null;
  return (
    <Stack gap="xs" padding="sm" style={{ paddingTop: top + space.sm }}>
      {alerts.map(({ kind, ...banner }) => (
        <Banner key={kind} {...banner} />
      ))}
    </Stack>
  );
}
