import type { Point } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { NavigateButton } from '../../shell/navigate-button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Subtitled } from '../../ui/subtitled';
import { Text } from '../../ui/text';

export function PickupPlace({ place }: { place: Point & { name: string; addressLine: string } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('pickup.from')}>
      <Card padding="md">
        <Row>
          <Subtitled subtitle={place.addressLine}>
            <Text variant="strong">{place.name}</Text>
          </Subtitled>
          <NavigateButton to={place} />
        </Row>
      </Card>
    </Section>
  );
}
