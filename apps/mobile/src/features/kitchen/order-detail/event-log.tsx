import type { Order } from '@food-delivery/contract';
import type { BillChange } from '@food-delivery/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { formatTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Timeline } from '../../../ui/timeline';

export function EventLog({ order: { id: orderId, version, fulfilment } }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { data } = useQuery({
    queryKey: ['order-events', orderId, version],
    queryFn: () => api.listOrderEvents({ params: { orderId } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { dependsOn: [], isTransient: true },
  });
  if (!data) return null;

  const describeChange = ({ part, from, to }: BillChange) =>
    t('orderDetail.billChange', {
      part: t(`orderDetail.billPart.${part}`),
      from: money(Math.abs(from)),
      to: money(Math.abs(to)),
    });
  const steps = data.items.map(({ type, at, actorName, billChanges }) => ({
    label: t(
      fulfilment === 'pickup' && (type === 'deliver' || type === 'failDelivery')
        ? `pickup.action.${type}`
        : `orderDetail.event.${type}`,
    ),
    state: 'done' as const,
    time: formatTime(at),
    detail: [...billChanges.map(describeChange), ...(actorName ? [actorName] : [])].join('\n'),
  }));
  return (
    <Section title={t('orderDetail.log')}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}
