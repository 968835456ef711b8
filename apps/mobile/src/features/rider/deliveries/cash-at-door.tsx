import type { Order } from '@food-delivery/contract';
import { cashDue, changeDue } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';

export function CashAtDoor({ order }: { order: Order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const change = changeDue(order);
  // With no ID the price rises, past what the customer said that they would have.
  const short = order.changeFor === null ? 0 : cashDue(order) - order.changeFor;

  if (cashDue(order) === 0)
    return (
      <Text variant="title" tone="success">
        {t('rider.collectNothing')}
      </Text>
    );
  return (
    <Stack gap="xs" padding="md" style={styles.well}>
      <Stack accessible gap="none">
        <Text variant="label" tone="muted">
          {t('rider.collect')}
        </Text>
        <Text variant="hero" isTabular>
          {money(cashDue(order))}
        </Text>
      </Stack>
      {short > 0 && (
        <Banner
          tone="warning"
          message={t('rider.short', { amount: money(order.changeFor ?? 0), short: money(short) })}
        />
      )}
      {change !== null && short <= 0 && (
        <Row accessible justify="space-between" wraps>
          <Text variant="label" tone="muted">
            {t('orderRecord.changeFor', { amount: money(order.changeFor ?? 0) })}
          </Text>
          <Text variant="title" tone="info" isTabular>
            {money(change)}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  well: { backgroundColor: colors.sunken, borderRadius: radius.md },
}));
