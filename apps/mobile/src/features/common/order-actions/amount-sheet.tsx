import type { Order } from '@food-delivery/contract';
import type { WaitingClaim } from '@food-delivery/domain';
import { money as moneyField, shape } from '@food-delivery/domain/fields';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMoneyField } from '../../../forms/form-number-field';
import { useContractForm } from '../../../forms/use-contract-form';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { TransferDifference } from '../order-display/transfer-difference';
import { act, closeOrderSheet } from './order-sheet';
import { useUsualMinutes } from './use-usual-minutes';

const arrival = shape({ amount: moneyField().min(1, 'too-small') });

/** Confirms a transfer of which more or less arrived than was asked for. */
export function AmountSheet({ order, claim }: { order: Order; claim: WaitingClaim }) {
  const { t } = useTranslation();
  const money = useMoney();
  const usualMinutes = useUsualMinutes(order.restaurantId);
  const { control, submitWith } = useContractForm(arrival, {});
  const typed = useWatch({ control, name: 'amount' });
  const confirmWith = (prepMinutes?: number) =>
    submitWith(({ amount }) =>
      act(order, { type: 'confirmClaim', claimId: claim.id, amount, acceptAtMinutes: prepMinutes }),
    );

  return (
    <Sheet
      title={t('board.claim.amountTitle', { number: order.number })}
      isOpen
      onClose={closeOrderSheet}
      footer={
        <>
          <Button
            size="large"
            label={t('board.claim.accept', { count: usualMinutes })}
            onPress={confirmWith(usualMinutes)}
          />
          <Button
            variant="secondary"
            label={t('board.claim.acceptLater')}
            onPress={confirmWith()}
          />
        </>
      }
    >
      <FormMoneyField
        control={control}
        name="amount"
        label={t('board.claim.amount')}
        hint={t('board.claim.amountHint', {
          amount: money(claim.amount),
          reference: claim.reference,
        })}
      />
      {typed > 0 && <TransferDifference order={order} amount={typed} />}
    </Sheet>
  );
}
