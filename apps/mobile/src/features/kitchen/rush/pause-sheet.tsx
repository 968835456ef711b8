import type { Kitchen } from '@food-delivery/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../data/server-time';
import { formatUpcoming } from '../../../i18n/format-time';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useKitchen } from './use-kitchen';

export function PauseSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { kitchen, pause, isPending } = useKitchen(onClose);
  const choices = [
    { label: t('rush.halfAnHour'), minutes: 30 },
    { label: t('rush.anHour'), minutes: 60 },
    { label: untilOpening(kitchen, t), untilNextOpening: true },
    { label: t('rush.untilResumed') },
  ];

  return (
    <Sheet title={t('rush.pauseTitle')} isOpen onClose={onClose}>
      <Text tone="muted">{t('rush.pauseMessage')}</Text>
      <Stack gap="sm">
        {kitchen?.isPaused && (
          <Button
            size="large"
            label={t('rush.resumeNow')}
            isDisabled={isPending}
            onPress={() => pause({ isPaused: false })}
          />
        )}
        {choices.map(({ label, ...length }) => (
          <Button
            key={label}
            size="large"
            variant="secondary"
            label={label}
            isDisabled={isPending}
            onPress={() => pause({ isPaused: true, ...length })}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

export function untilOpening(kitchen: Kitchen | undefined, t: TFunction): string {
  return kitchen
    ? t('rush.untilOpeningAt', { time: formatUpcoming(kitchen.nextOpeningAt, serverNow()) })
    : t('rush.untilOpening');
}
