import type { Order } from '@food-delivery/contract';
import type { WaitingClaim } from '@food-delivery/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { TransferDifference } from '../../common/order-display/transfer-difference';

/** What to look for in the restaurant's wallet. */
export function ClaimFacts({
  order,
  claim: { reference, account, amount, repeatCount, carriedFrom },
}: {
  order: Order;
  claim: WaitingClaim;
}) {
  const { t } = useTranslation();
  const money = useMoney();

  return (
    <Stack gap="xs">
      <Text variant="title" isTabular>
        {money(amount)}
      </Text>
      <Text variant="strong" isTabular selectable>
        {t('transfer.referenceIs', { reference })}
      </Text>
      {account ? (
        <Text variant="small" tone="muted">
          {t('transfer.sentTo', { account })}
        </Text>
      ) : null}
      {/* Its use on the order that it comes from is expected. Any other is not. */}
      {repeatCount > (carriedFrom === null ? 0 : 1) && (
        <Badge tone="danger" isSolid icon={TriangleAlert} label={t('transfer.repeated')} />
      )}
      {carriedFrom && (
        <Text variant="label" tone="info">
          {t('board.claim.carried', { number: carriedFrom })}
        </Text>
      )}
      <TransferDifference order={order} amount={amount} />
    </Stack>
  );
}
