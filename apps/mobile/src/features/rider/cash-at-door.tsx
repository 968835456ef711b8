import type { Order } from '@food-delivery/contract';
import { cashDue, changeDue } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../shell/use-money';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

export function CashAtDoor({ order }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const change = changeDue(order);

  if (cashDue(order) === 0)
    return (
      <Text variant="title" tone="success">
        {t('rider.collectNothing')}
      </Text>
    );
  return (
    <Row gap="xl" align="flex-end" wraps style={styles.amounts}>
      <Stack accessible gap="none">
        <Text variant="label" tone="muted">
          {t('rider.collect')}
        </Text>
        <Text variant="hero" isTabular>
          {money(cashDue(order))}
        </Text>
      </Stack>
      {change !== null && (
        <Stack accessible gap="none">
          <Text variant="label" tone="muted">
            {t('orderRecord.changeFor', { amount: money(order.changeFor ?? 0) })}
          </Text>
          <Text variant="display" tone="info" isTabular>
            {money(change)}
          </Text>
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ amounts: { rowGap: space.sm } });
