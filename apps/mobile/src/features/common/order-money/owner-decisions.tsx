import type { Order } from '@food-delivery/contract';
import { canCommand, cashDue, isByHand, type RoutedCommand } from '@food-delivery/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { giveCommand } from '../../../data/command-queue';
import { useUser } from '../../../data/session-state';
import { actorOf } from '../../../data/sight';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { EvenRow } from '../../../ui/even-row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { type Ask, confirmAnswer, type MoneyQuestion } from './answers';

/** The questions that an order alone can ask. Their answers are queued, so they work offline. */
export function OwnerDecisions({ order, onAsk }: { order: Order; onAsk: Ask }) {
  const { t } = useTranslation();
  const money = useMoney();
  const actor = actorOf(order, useUser());

  async function decide(label: string, command: RoutedCommand) {
    if (await confirmAnswer(order, label)) giveCommand(order, command);
  }
  const answer = (label: string, command: RoutedCommand) => (
    <Button variant="secondary" label={label} onPress={() => void decide(label, command)} />
  );
  const ask = (label: string, question: MoneyQuestion) => (
    <Button variant="secondary" label={label} onPress={() => onAsk(question)} />
  );
  const paid = money(order.paidOnline);

  return (
    <>
      {canCommand(order, 'decideRefund', actor) && (
        <Decision
          question={
            order.cancelReason === 'failed-delivery'
              ? t('settle.refundQuestion', { amount: paid, reason: order.cancelNote })
              : t('settle.deliveredAnyway', { amount: paid })
          }
        >
          {answer(t('settle.refund'), { type: 'decideRefund', isRefunded: true })}
          {isByHand(order.paymentProvider) && ask(t('settle.refundPart'), { kind: 'withhold' })}
          {answer(t('settle.noRefund'), { type: 'decideRefund', isRefunded: false })}
        </Decision>
      )}
      {canCommand(order, 'settleStrayCash', actor) && (
        <Decision question={t('settle.strayQuestion', { amount: money(order.paidCash) })}>
          {answer(t('settle.outcome.never-taken'), {
            type: 'settleStrayCash',
            money: 'never-taken',
          })}
          {ask(t('settle.outcome.returned'), { kind: 'returnCash' })}
          {answer(t('settle.outcome.kept'), { type: 'settleStrayCash', money: 'kept' })}
        </Decision>
      )}
      {canCommand(order, 'writeOffBalance', actor) && (
        <Decision question={t('settle.leftUnpaid', { amount: money(cashDue(order)) })}>
          {ask(t('settle.collected'), { kind: 'collect' })}
          {answer(t('settle.writeOff'), { type: 'writeOffBalance' })}
        </Decision>
      )}
    </>
  );
}

function Decision({ question, children }: { question: string; children: ReactNode }) {
  return (
    <Stack gap="sm">
      <Text variant="strong">{question}</Text>
      <EvenRow>{children}</EvenRow>
    </Stack>
  );
}
