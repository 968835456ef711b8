import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ShownOrder } from '../../../data/pending-orders';
import { formatDateTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Pressable } from '../../../ui/pressable';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Subtitled } from '../../../ui/subtitled';
import { Text } from '../../../ui/text';
import { OrderBadges } from './order-badges';
import { TestPaymentBadge } from './payment-state';

/** An order of any date in a few lines, which open it. */
export function OrderSummary({ order, isPlain }: { order: ShownOrder; isPlain?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { id: orderId, number, customerName, placedAt, total } = order;

  return (
    <Pressable
      aria-label={t('board.openOrder', { number })}
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
    >
      <Stack gap="xs">
        <Row gap="md">
          <Text variant="title" isTabular style={styles.whole}>
            {t('board.number', { number })}
          </Text>
          <Subtitled subtitle={formatDateTime(placedAt)}>
            <Text variant="strong" numberOfLines={1}>
              {customerName}
            </Text>
          </Subtitled>
          <Text variant="strong" isTabular style={styles.whole}>
            {money(total)}
          </Text>
        </Row>
        {!isPlain && (
          <>
            <OrderBadges order={order} />
            <TestPaymentBadge order={order} />
          </>
        )}
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });
