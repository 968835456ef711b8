import type { Order } from '@food-delivery/contract';
import { cashDue } from '@food-delivery/domain';
import { shape } from '@food-delivery/domain/fields';
import { useTranslation } from 'react-i18next';
import { giveCommand } from '../../../data/command-queue';
import { AmountSheet, partOf } from '../../../forms/amount-sheet';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Sheet } from '../../../ui/sheet';
import { returnedBy, ReturnedByField } from '../order-actions/returned-by-field';

interface DecisionSheetProps {
  order: Order;
  onClose: () => void;
}

/** Refunds a failed prepaid delivery, less what the restaurant keeps for its trouble. */
export function WithholdSheet({ order, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const { number, paidOnline, deliveryFee } = order;

  return (
    <AmountSheet
      title={t('settle.refundTitle', { number })}
      basis={{ label: t('settle.customerPaid'), amount: paidOnline }}
      label={t('settle.amountKept')}
      initial={deliveryFee || null}
      rule={partOf(paidOnline - 1, 'amount-too-large')}
      describe={(kept) => t('settle.willBeDue', { amount: money(paidOnline - kept) })}
      buttonLabel={t('settle.refundRest')}
      onSave={(withheld) =>
        giveCommand(order, { type: 'decideRefund', isRefunded: true, withheld })
      }
      onClose={onClose}
    />
  );
}

/** Cash for what a delivered order left unpaid. */
export function CollectSheet({ order, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const due = cashDue(order);

  return (
    <AmountSheet
      title={t('settle.collectTitle', { number: order.number })}
      basis={{ label: t('settle.unpaid'), amount: due }}
      label={t('cash.received')}
      rule={partOf(due)}
      describe={(amount) =>
        amount < due ? t('settle.willBeOwed', { amount: money(due - amount) }) : undefined
      }
      buttonLabel={t('common.save')}
      onSave={(amount, balance) =>
        giveCommand(order, { type: 'collectBalance', amount, seen: { balance } })
      }
      onClose={onClose}
    />
  );
}

const returnInput = shape({ returnedBy });

/** Cash that was taken for a cancelled order goes back. */
export function ReturnCashSheet({ order, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const form = useContractForm(returnInput, {});
  const submit = form.submitWith((typed) => {
    giveCommand(order, { type: 'settleStrayCash', money: 'returned', ...typed });
    onClose();
  });

  return (
    <Sheet title={t('settle.refundTitle', { number: order.number })} isOpen onClose={onClose}>
      <ShortForm form={form} label={t('common.save')} onSubmit={submit}>
        <AmountRow variant="total" label={t('settle.cashTaken')} amount={money(order.paidCash)} />
        <ReturnedByField order={order} />
      </ShortForm>
    </Sheet>
  );
}
