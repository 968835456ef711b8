import type { Order } from '@food-delivery/contract';
import { promisedReadyAt } from '@food-delivery/domain';
import { Duration } from 'luxon';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';
import { Text } from '../../ui/text';

/** The countdown to the timeout, the time to or past the promise, or when the last step was. */
export function OrderClock({ order }: { order: Order }) {
  const { status, expiresAt, timeline, updatedAt } = order;
  const promised = status === 'accepted' || status === 'preparing' ? promisedReadyAt(order) : null;
  if (expiresAt) return <Countdown until={expiresAt} />;
  if (promised) return <Due at={promised} />;
  return (
    <Text variant="label" tone="muted" isTabular>
      {formatTime(timeline[status] ?? updatedAt)}
    </Text>
  );
}

function Countdown({ until }: { until: string }) {
  const { t } = useTranslation();
  const left = Math.max(0, Date.parse(until) - useNow(1).getTime());
  return (
    <Text variant="strong" tone="accent" isTabular>
      {t('board.timeLeft', { time: Duration.fromMillis(left).toFormat('m:ss') })}
    </Text>
  );
}

function Due({ at }: { at: Date }) {
  const { t } = useTranslation();
  const minutes = Math.round((at.getTime() - useNow(10).getTime()) / 60_000);
  return (
    <Text variant="label" tone={minutes < 0 ? 'danger' : 'muted'} isTabular>
      {minutes < 0 ? t('board.late', { count: -minutes }) : t('board.dueIn', { count: minutes })}
    </Text>
  );
}
