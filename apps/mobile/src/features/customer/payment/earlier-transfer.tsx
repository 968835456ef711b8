import type { Order } from '@food-delivery/contract';
import { isClaimUnsettled, isLostSale, refundDue } from '@food-delivery/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMyOrders } from '../../../data/orders';
import { FormError } from '../../../forms/form-error';
import { describeError } from '../../../i18n/describe-error';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useOrderMoney } from '../../common/order-display/use-order-money';
import { useSendClaim } from './use-send-claim';

interface EarlierTransferProps {
  order: Order;
  onUsed: () => void;
}

const holdsTransfer = ({ status, claimedAt, refundStatus }: Order) =>
  isLostSale(status) && claimedAt !== null && refundStatus === 'due';

/** Offers the latest transfer that this restaurant still holds from a cancelled order. */
export function EarlierTransfer({ order, onUsed }: EarlierTransferProps) {
  const earlier = useMyOrders().data?.find(
    (other) => other.restaurantId === order.restaurantId && holdsTransfer(other),
  );
  return earlier ? (
    <Offer key={earlier.id} earlier={earlier} order={order} onUsed={onUsed} />
  ) : null;
}

function Offer({ earlier, order, onUsed }: EarlierTransferProps & { earlier: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const claim = useOrderMoney(earlier).data?.claims.find(({ status }) => isClaimUnsettled(status));
  const { mutate, isPending, error } = useMutation({
    mutationFn: useSendClaim(order.id),
    onSuccess: onUsed,
  });
  if (!claim) return null;
  const { reference, status } = claim;
  // Part of a confirmed one may have been refunded, or kept.
  const amount =
    status === 'refund-due' ? Math.min(claim.amount, refundDue(earlier)) : claim.amount;
  const short = order.total - amount;

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading" headingLevel={2}>
          {t('transfer.earlier.title', { amount: money(amount) })}
        </Text>
        <Text>{t('transfer.earlier.message', { number: earlier.number, reference })}</Text>
        {short !== 0 && (
          <Text variant="strong">
            {t(`transfer.earlier.${short > 0 ? 'short' : 'over'}`, {
              amount: money(Math.abs(short)),
            })}
          </Text>
        )}
      </Stack>
      <FormError message={error ? describeError(error) : undefined} />
      <Button
        size="large"
        label={t('transfer.earlier.use')}
        isLoading={isPending}
        onPress={() => mutate({ reference })}
      />
      <Text variant="small" tone="muted" align="center">
        {t('transfer.earlier.otherwise')}
      </Text>
    </Card>
  );
}
