import type { Order } from '@food-delivery/contract';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { pictureUri } from '../../data/connection';
import { callPhone } from '../../platform/links';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Picture } from '../../ui/picture';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export function RestaurantContact({ restaurant }: { restaurant: Order['restaurantSnapshot'] }) {
  const { t } = useTranslation();
  const { name, phone, logoUrl } = restaurant;

  async function call() {
    if ((await callPhone(phone)) === 'opened') return;
    showToast({ kind: 'info', title: t('tracking.cannotCall', { phone }) });
  }

  return (
    <Card padding="md">
      <Row gap="md">
        <Picture uri={pictureUri(logoUrl)} name={name} size="sm" />
        <Stack gap="none" fills>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted" selectable>
            {phone}
          </Text>
        </Stack>
        <Button
          label={t('tracking.call')}
          aria-label={t('tracking.callRestaurant', { name })}
          icon={Phone}
          variant="secondary"
          onPress={() => void call()}
        />
      </Row>
    </Card>
  );
}
