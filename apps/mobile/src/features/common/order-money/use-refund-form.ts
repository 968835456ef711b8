import {
  isProblem,
  type Order,
  type OrderRefundInput,
  orderRefundInput,
} from '@food-delivery/contract';
import { id } from '@food-delivery/domain/fields';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../../data/api';
import { paymentAccountsQuery } from '../../../data/payment-accounts';
import { partOf } from '../../../forms/amount-sheet';
import { useContractForm } from '../../../forms/use-contract-form';
import { useCreateOnce } from '../../../forms/use-create-once';
import { i18n } from '../../../i18n';
import { describeError } from '../../../i18n/describe-error';
import { formatDateTime } from '../../../i18n/format-time';
import { showToast } from '../../../platform/toast';
import { confirm } from '../../../ui/confirm';
import { type RefundSheetProps, reloadOrders } from './answers';

const { t } = i18n;

/** False when the reference is on record already, and the owner chose to look again. */
async function isReferenceMeant({ restaurantId }: Order, reference: string): Promise<boolean> {
  const { items } = await api.listReferenceUses({ params: { restaurantId }, query: { reference } });
  const [use] = items;
  if (!use) return true;
  return confirm({
    title: t('settle.usedBefore.title', { reference }),
    message: t(use.kind === 'refund' ? 'settle.usedBefore.refund' : 'settle.usedBefore.payment', {
      number: use.orderNumber,
      time: formatDateTime(use.at),
    }),
    confirmLabel: t('receipts.useAnyway'),
    cancelLabel: t('receipts.change'),
  });
}

function describeFailure(error: unknown) {
  if (!isProblem(error, 'changed-meanwhile')) return describeError(error);
  const isAccount = 'refundAccount' in (error.document.current ?? {});
  return t(isAccount ? 'settle.notRecorded' : 'settle.dueChanged');
}

/** Drops what was typed for a payer that is no longer chosen. */
function forChosenPayer({ amount, paidFrom, reference, accountId, holderId }: OrderRefundInput) {
  if (paidFrom === 'account') return { amount, paidFrom, reference, accountId };
  return { amount, paidFrom, holderId: paidFrom === 'pocket' ? holderId : undefined };
}

export function useRefundForm({ order, money, onClose }: RefundSheetProps) {
  const { refundAccount, refundDue, refundByHand } = money;
  const accounts = useQuery(paymentAccountsQuery(order.restaurantId)).data?.accounts ?? [];
  // The money may have left before a correction showed, so the first record after one is refused.
  const [seen, setSeen] = useState({ refundAccount, refundDue });
  const createOnce = useCreateOnce<OrderRefundInput>();
  const input = orderRefundInput.shape({
    amount: partOf(refundByHand),
    accountId: id()
      .optional()
      .when('paidFrom', {
        is: (paidFrom: unknown) => paidFrom === 'account' && accounts.length > 1,
        then: (schema) => schema.required('required'),
      }),
  });
  const wasByTransfer = order.paidOnline + order.paidExtra > 0;
  const form = useContractForm(
    input.transform((typed: OrderRefundInput) => forChosenPayer(typed)),
    { amount: refundByHand, paidFrom: wasByTransfer ? 'account' : undefined },
    { describeFailure },
  );

  const submit = form.submitWith(async (typed) => {
    if (typed.reference && !(await isReferenceMeant(order, typed.reference))) return;
    const body =
      typed.paidFrom === 'account'
        ? { ...typed, accountId: typed.accountId ?? accounts[0]?.id, seen }
        : { ...typed, seen: { refundDue: seen.refundDue } };
    try {
      await createOnce(body, {
        create: (sent, idempotencyKey) =>
          api.refundOrder({ params: { orderId: order.id }, body: sent, idempotencyKey }),
      });
    } catch (error) {
      if (isProblem(error, 'changed-meanwhile')) setSeen({ ...seen, ...error.document.current });
      throw error;
    } finally {
      await reloadOrders();
    }
    showToast({ kind: 'done', title: t('settle.refundRecorded') });
    onClose();
  });

  return { form, submit };
}
