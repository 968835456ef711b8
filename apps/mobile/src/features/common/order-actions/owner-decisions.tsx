import type { Order } from '@food-delivery/contract';
import { canCommand, cashDue, MONEY_OUTCOMES, type RoutedCommand } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { actorOf } from '../../../data/sight';
import { useUser } from '../../../data/session-state';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { act } from './order-sheet';

/** The questions about an order's money that wait for its owner, if there are any. */
export function OwnerDecisions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const actor = actorOf(order, useUser());

  async function decide(label: string, command: RoutedCommand) {
    const title = t('settle.confirmTitle', { number: order.number, answer: label });
    if (await confirm({ title, message: t('settle.final'), confirmLabel: t('profile.confirm') }))
      act(order, command);
  }
  const answer = (label: string, command: RoutedCommand) => (
    <Button
      key={label}
      variant="secondary"
      label={label}
      onPress={() => void decide(label, command)}
    />
  );

  return (
    <>
      {canCommand(order, 'decideRefund', actor) && (
        <Stack gap="sm">
          <Text variant="strong">
            {t('settle.refundQuestion', {
              amount: money(order.paidOnline),
              reason: order.cancelNote,
            })}
          </Text>
          <Row wraps>
            {answer(t('settle.refund'), { type: 'decideRefund', isRefunded: true })}
            {answer(t('settle.noRefund'), { type: 'decideRefund', isRefunded: false })}
          </Row>
        </Stack>
      )}
      {canCommand(order, 'settleStrayCash', actor) && (
        <Stack gap="sm">
          <Text variant="strong">
            {t('settle.strayQuestion', { amount: money(cashDue(order)) })}
          </Text>
          <Row wraps>
            {MONEY_OUTCOMES.map((outcome) =>
              answer(t(`settle.outcome.${outcome}`), { type: 'settleStrayCash', money: outcome }),
            )}
          </Row>
        </Stack>
      )}
    </>
  );
}
