import type { FlaggedClaim, Order } from '@food-delivery/contract';
import { isLostSale } from '@food-delivery/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../../shell/call-button';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { EvenRow } from '../../../ui/even-row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { TransferFacts } from './claim-question';
import type { Ask, OrderWithMoney } from './answers';
import { RepeatWarnings } from './repeat-warnings';

/** The restaurant has this transfer's money, or some of it. */
export const isHeld = ({ status }: FlaggedClaim) =>
  status === 'received' || status === 'refund-due';

function causeOf({ voidedAt, status }: Order) {
  if (voidedAt) return 'voided';
  return isLostSale(status) ? 'lost' : 'overpaid';
}

/** Money that the restaurant has, and must send back itself. */
export function RefundQuestion({ order, money, onAsk }: OrderWithMoney & { onAsk: Ask }) {
  const { t } = useTranslation();
  const format = useMoney();
  const { refundByHand, refundAccount, claims } = money;
  const transfers = claims.filter(isHeld);
  const cause = t(`settle.refundCause.${causeOf(order)}`, { amount: format(refundByHand) });

  return (
    <Stack gap="sm">
      <Text variant="strong">{cause}</Text>
      {order.refunded > 0 && (
        <Text tone="muted">{t('settle.refundedSoFar', { amount: format(order.refunded) })}</Text>
      )}
      {transfers.map((claim) => (
        <Fragment key={claim.id}>
          <TransferFacts claim={claim} />
          <RepeatWarnings claim={claim} canOpen />
        </Fragment>
      ))}
      {refundAccount && <Text variant="small">{t('transfer.refundGoesTo', refundAccount)}</Text>}
      {!refundAccount && transfers.length > 0 && (
        <Text variant="small" tone="warning">
          {t('settle.noRefundAccount')}
        </Text>
      )}
      <EvenRow>
        <Button label={t('settle.recordRefund')} onPress={() => onAsk({ kind: 'refund' })} />
        {!refundAccount && order.customerPhone ? (
          <CallButton name={order.customerName} phone={order.customerPhone} />
        ) : null}
      </EvenRow>
    </Stack>
  );
}
