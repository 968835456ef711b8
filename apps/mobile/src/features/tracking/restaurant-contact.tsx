import type { Order } from '@food-delivery/contract';
import { pictureUri } from '../../data/connection';
import { formatPhone } from '../../i18n/format-phone';
import { CallButton } from '../../shell/call-button';
import { Card } from '../../ui/card';
import { Picture } from '../../ui/picture';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export function RestaurantContact({ restaurant }: { restaurant: Order['restaurantSnapshot'] }) {
  const { name, phone, logoUrl } = restaurant;

  return (
    <Card padding="md">
      <Row gap="md">
        <Picture uri={pictureUri(logoUrl)} name={name} size="sm" />
        <Stack gap="none" fills>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" tone="muted" selectable>
            {formatPhone(phone)}
          </Text>
        </Stack>
        {phone ? <CallButton name={name} phone={phone} /> : null}
      </Row>
    </Card>
  );
}
