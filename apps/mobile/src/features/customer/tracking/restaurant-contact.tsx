import type { Order } from '@food-delivery/contract';
import { formatPhone } from '../../../i18n/format-phone';
import { CallButton } from '../../../shell/call-button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';

export function RestaurantContact({ restaurant }: { restaurant: Order['restaurantSnapshot'] }) {
  const { name, phone } = restaurant;

  return (
    <Card>
      <Row gap="md">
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
