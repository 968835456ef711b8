import type { Report } from '@food-delivery/contract';
import { sumOf } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';

/** Orders that were rejected or cancelled, by cause. */
export function LostOrders({ losses }: { losses: Report['lostOrders'] }) {
  const { t } = useTranslation();
  const money = useMoney();
  if (losses.length === 0) return null;

  return (
    <Section
      title={t('reports.lost.title')}
      subtitle={t('reports.lost.summary', {
        count: sumOf(losses.map(({ orderCount }) => orderCount)),
        amount: money(sumOf(losses.map(({ total }) => total))),
      })}
    >
      <ListCard>
        {losses.map(({ cause, orderCount, total, reasons }) => (
          <ListRow
            key={cause}
            title={t(`reports.lost.cause.${cause}`)}
            subtitle={[
              t('reports.orders', { count: orderCount }),
              ...reasons.map((given) => `${given.orderCount} × ${given.reason}`),
            ].join('\n')}
            trailing={<Text isTabular>{money(total)}</Text>}
          />
        ))}
      </ListCard>
    </Section>
  );
}
