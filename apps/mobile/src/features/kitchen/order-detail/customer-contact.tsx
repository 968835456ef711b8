import type { Order } from '@food-delivery/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../i18n/format-phone';
import { CallButton } from '../../../shell/call-button';
import { Card } from '../../../ui/card';
import { Fact } from '../../../ui/fact';
import { Note } from '../../../ui/note';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Subtitled } from '../../../ui/subtitled';
import { Text } from '../../../ui/text';
import { BlockButton } from './block-button';

export function CustomerContact({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { customerId, customerName, customerPhone, addressSnapshot } = order;
  return (
    <Section title={t('orderDetail.customer')}>
      {customerId ? (
        <Card>
          <Row>
            <Subtitled subtitle={formatPhone(customerPhone)}>
              <Text variant="large">{customerName}</Text>
            </Subtitled>
            <CallButton name={customerName} phone={customerPhone} />
          </Row>
          {addressSnapshot && <Fact icon={MapPin} tone="default" label={addressSnapshot.line} />}
          {addressSnapshot?.notes ? <Note text={addressSnapshot.notes} /> : null}
          <BlockButton order={order} customerId={customerId} />
        </Card>
      ) : (
        <Text tone="muted">{t('orderDetail.deletedCustomer')}</Text>
      )}
    </Section>
  );
}
