import type { Report } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';

export function VoidedOrders({ report: { voids, voidCount, voidTotal } }: { report: Report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  if (voidCount === 0) return null;

  const describeMoney = ({ moneyOutcome, refundDue }: Report['voids'][number]) =>
    moneyOutcome === 'refund-due'
      ? `${t('settle.refundDue')}: ${money(refundDue)}`
      : moneyOutcome && t(`orderRecord.payment.${moneyOutcome}`);

  return (
    <Section
      title={t('reports.voids')}
      subtitle={t('reports.voidsSummary', { count: voidCount, amount: money(voidTotal) })}
    >
      <ListCard>
        {voids.map((order) => (
          <ListRow
            key={order.id}
            title={`${t('reports.orderNumber', { number: order.number })} · ${money(order.total)}`}
            subtitle={[formatDateTime(order.placedAt), order.voidReason, describeMoney(order)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          />
        ))}
      </ListCard>
      {voids.length < voidCount && (
        <Text variant="small" tone="muted">
          {t('reports.listCapped', { count: voids.length })}
        </Text>
      )}
    </Section>
  );
}
