import type { Order } from '@food-delivery/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { formatTime } from '../../../i18n/format-time';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Timeline } from '../../../ui/timeline';

export function EventLog({ order: { id: orderId, version, fulfilment } }: { order: Order }) {
  const { t } = useTranslation();
  const { data } = useQuery({
    queryKey: ['order-events', orderId, version],
    queryFn: () => api.listOrderEvents({ params: { orderId } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { dependsOn: [], isTransient: true },
  });
  if (!data) return null;

  const steps = data.items.map(({ type, at, actorName }) => ({
    label: t(
      fulfilment === 'pickup' && (type === 'deliver' || type === 'failDelivery')
        ? `pickup.action.${type}`
        : `orderDetail.event.${type}`,
    ),
    state: 'done' as const,
    time: formatTime(at),
    detail: actorName ?? undefined,
  }));
  return (
    <Section title={t('orderDetail.log')}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}
