import type { Point } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../../shell/call-button';
import { NavigateButton } from '../../../shell/navigate-button';
import { Card } from '../../../ui/card';
import { EvenRow } from '../../../ui/even-row';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';

type Place = Point & { name: string; addressLine: string; phone: string };

export function PickupPlace({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { name, addressLine, phone } = place;
  return (
    <Section title={t('pickup.from')}>
      <Card>
        <Stack gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {addressLine}
          </Text>
        </Stack>
        <EvenRow>
          {phone ? <CallButton name={name} phone={phone} /> : null}
          <NavigateButton to={place} />
        </EvenRow>
      </Card>
    </Section>
  );
}
