import type { Report } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';

const WHEREABOUTS = ['held', 'handedOver', 'returned', 'shortfall'] as const;

/** The money that the sales figures alone do not account for. */
export function CashAndVoids({
  report: { cash, voids, voidCount, voidTotal },
}: {
  report: Report;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();

  return (
    <>
      {cash.collected > 0 && (
        <Section title={t('reports.cash.title')}>
          <Card gap="sm" aria-label={t('reports.cash.title')}>
            {WHEREABOUTS.map((where) => (
              <AmountRow
                key={where}
                label={t(`reports.cash.${where}`)}
                amount={money(cash[where])}
              />
            ))}
            <Divider />
            <AmountRow
              variant="total"
              label={t('reports.cash.collected')}
              amount={money(cash.collected)}
            />
          </Card>
        </Section>
      )}
      {voidCount > 0 && (
        <Section
          title={t('reports.voids')}
          subtitle={t('reports.voidsSummary', { count: voidCount, amount: money(voidTotal) })}
        >
          <ListCard>
            {voids.map(({ id, number, total, placedAt, voidReason, moneyOutcome }) => (
              <ListRow
                key={id}
                title={`${t('reports.orderNumber', { number })} · ${money(total)}`}
                subtitle={[
                  formatDateTime(placedAt),
                  voidReason,
                  moneyOutcome && t(`orderRecord.payment.${moneyOutcome}`),
                ]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => navigation.navigate('OrderDetail', { orderId: id })}
              />
            ))}
          </ListCard>
          {voids.length < voidCount && (
            <Text variant="small" tone="muted">
              {t('reports.listCapped', { count: voids.length })}
            </Text>
          )}
        </Section>
      )}
    </>
  );
}
