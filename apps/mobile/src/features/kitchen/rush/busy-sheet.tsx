import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Field } from '../../../ui/field';
import { RadioGroup } from '../../../ui/radio-group';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useKitchen } from './use-kitchen';

const EXTRA_MINUTES = [10, 20, 30];

export function BusySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { setBusy, isPending } = useKitchen(onClose);
  const [forMinutes, setForMinutes] = useState(60);
  const lengths = [
    { value: 30, label: t('rush.halfAnHour') },
    { value: 60, label: t('rush.anHour') },
    { value: 120, label: t('rush.twoHours') },
  ];

  return (
    <Sheet title={t('rush.busyTitle')} isOpen onClose={onClose}>
      <Text tone="muted">{t('rush.busyMessage')}</Text>
      <Field label={t('rush.howLong')}>
        <RadioGroup
          label={t('rush.howLong')}
          options={lengths}
          value={forMinutes}
          onChange={setForMinutes}
        />
      </Field>
      <Stack gap="sm">
        {EXTRA_MINUTES.map((extraMinutes) => (
          <Button
            key={extraMinutes}
            size="large"
            variant="secondary"
            label={t('rush.addMinutes', { count: extraMinutes })}
            isDisabled={isPending}
            onPress={() => setBusy({ extraMinutes, forMinutes })}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
