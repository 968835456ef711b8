import type { Order } from '@food-delivery/contract';
import { isLostSale, isSale, reportAnswersOf, type RoadReport } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { radius, stroke } from '../../../ui/tokens';
import { act } from '../../common/order-actions/order-sheet';

type Answer = ReturnType<typeof reportAnswersOf>[number];

/** Each Delivered that came after the order had moved on, with the kitchen's answers. */
export function RoadReports({ order }: { order: Order }) {
  return order.roadReports.map((report) => (
    <Report key={`${order.id} ${report.at}`} order={order} report={report} />
  ));
}

function situationOf(order: Order) {
  if (isSale(order)) return 'delivered';
  if (isLostSale(order.status) || order.voidedAt) return 'ended';
  return order.riderName ? 'carried' : 'open';
}

function Report({ order, report }: { order: Order; report: RoadReport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const { number } = order;
  const name = report.riderName || t('board.report.someone');
  const amount = money(report.cash);
  const situation = situationOf(order);

  async function give(answer: Answer) {
    const question = {
      title: t('board.report.denyTitle', { name, number }),
      message: t('board.report.denyMessage', { name, amount }),
      confirmLabel: t('board.report.denyConfirm'),
      isDestructive: true,
    };
    const losesCash = answer === 'not-delivered' && report.cash > 0;
    if (losesCash && !(await confirm(question))) return;
    act(order, { type: 'answerReport', reportedAt: report.at, answer });
  }

  return (
    <Stack gap="sm" padding="md" style={styles.report}>
      <Stack accessible gap="xs">
        <Text variant="large">{t('board.report.title', { name })}</Text>
        <Text variant="strong" isTabular>
          {report.cash > 0 ? t('board.report.cash', { amount }) : t('board.report.noCash')}
        </Text>
        <Text variant="small">
          {t('board.report.came', { time: formatTime(report.at) })}{' '}
          {t(`board.report.situation.${situation}`, { other: order.riderName })}
        </Text>
      </Stack>
      {reportAnswersOf(order).map((answer) => {
        const isInstead = answer === 'delivered' && situation === 'delivered';
        const label = t(`board.report.answer.${isInstead ? 'instead' : answer}`);
        return (
          <Button
            key={answer}
            variant={answer === 'delivered' && !isInstead ? 'primary' : 'secondary'}
            label={label}
            aria-label={t('board.actionOn', { action: label, number })}
            onPress={() => void give(answer)}
          />
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  report: {
    borderRadius: radius.md,
    borderWidth: stroke.thin,
    borderColor: tones.warning.solid,
    backgroundColor: tones.warning.soft,
  },
}));
