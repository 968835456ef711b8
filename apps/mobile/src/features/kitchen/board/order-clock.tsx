import type { Order } from '@food-delivery/contract';
import { isCooking } from '@food-delivery/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { Duration } from 'luxon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../i18n/format-time';
import { useNow } from '../../../shell/use-now';
import { Badge } from '../../../ui/badge';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { radius, stroke } from '../../../ui/tokens';

/** The countdown to the timeout, the time to or past the promise, or when the last step was. */
export function OrderClock({ order }: { order: Order }) {
  const { status, expiresAt, readyBy, timeline, updatedAt } = order;
  if (expiresAt) return <Countdown until={expiresAt} />;
  if (readyBy && isCooking(status)) return <Due at={readyBy} />;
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

const useMinutesUntil = (time: string) =>
  Math.round((Date.parse(time) - useNow(10).getTime()) / 60_000);

function Due({ at }: { at: string }) {
  const { t } = useTranslation();
  const minutes = useMinutesUntil(at);
  if (minutes < 0)
    return (
      <Badge tone="danger" isSolid icon={AlarmClock} label={t('board.late', { count: -minutes })} />
    );
  return (
    <Text variant="label" tone="muted" isTabular>
      {t('board.dueIn', { count: minutes })}
    </Text>
  );
}

/** Lies over a card, so that the passing minutes redraw this and not the card. */
export function LateFrame({ readyBy }: { readyBy: string }) {
  const styles = useStyles();
  return useMinutesUntil(readyBy) < 0 ? (
    <View style={[StyleSheet.absoluteFill, styles.frame]} />
  ) : null;
}

const useStyles = makeStyles(({ tones }) => ({
  frame: {
    pointerEvents: 'none',
    zIndex: 1,
    borderWidth: stroke.bar,
    borderRadius: radius.lg,
    borderColor: tones.danger.solid,
  },
}));
