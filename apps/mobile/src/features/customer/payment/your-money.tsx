import type { Claim, Order, OrderMoney } from '@food-delivery/contract';
import { awaitsPayment, isByHand, isClaimUnsettled } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { MoneyHistory } from '../../common/order-display/money-history';
import { useOrderMoney } from '../../common/order-display/use-order-money';
import { RefundAccountSheet } from './refund-account-sheet';
import { useLatestClaim } from './use-latest-claim';

interface YourMoneyProps {
  order: Order;
  onCorrect: (claim: Claim) => void;
}

/** What became of the customer's money, and the ways to put it right or get it back. */
export function YourMoney({ order, onCorrect }: YourMoneyProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { claimedAt, paidOnline, paidCash, paidExtra, writtenOff } = order;
  const hasHistory = claimedAt !== null || paidOnline + paidCash + paidExtra + writtenOff > 0;
  const { data: money } = useOrderMoney(order, { enabled: hasHistory });
  const latest = useLatestClaim(order);
  const mayReportLate = isByHand(order.paymentProvider) && !awaitsPayment(order);
  const shown = hasHistory ? money : undefined;
  if (!shown && !mayReportLate) return null;

  // The status card corrects the transfer that the order waits for, and a carried one has left.
  const awaited = awaitsPayment(order) ? latest : undefined;
  const claims = shown?.claims.filter(
    ({ id, status }) => id !== awaited?.id && status !== 'carried',
  );

  return (
    <Section title={t('transfer.history')}>
      {shown && (
        <>
          <Card>
            <MoneyHistory order={order} money={shown} audience="customer" />
          </Card>
          <RefundAccount order={order} money={shown} />
        </>
      )}
      <Stack gap="none">
        {claims?.map((claim) => (
          <Button
            key={claim.id}
            variant="quiet"
            label={
              shown?.claims.length === 1
                ? t('transfer.correct')
                : t('transfer.correctThis', { reference: claim.reference })
            }
            onPress={() => onCorrect(claim)}
          />
        ))}
        {mayReportLate && (
          <Button
            variant="quiet"
            label={t(claimedAt ? 'transfer.sentAnother' : 'transfer.alreadySent')}
            onPress={() => navigation.navigate('Pay', { orderId: order.id })}
          />
        )}
      </Stack>
    </Section>
  );
}

function RefundAccount({ order, money }: { order: Order; money: OrderMoney }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const { refundAccount, refundByHand, claims } = money;
  // The account is kept with a transfer. Cash goes back as cash.
  const mayComeBack =
    (refundByHand > 0 && claims.length > 0) ||
    (!awaitsPayment(order) && claims.some(({ status }) => isClaimUnsettled(status)));

  return (
    <>
      {mayComeBack && refundAccount && (
        <Banner
          message={t('transfer.refundGoesTo', refundAccount)}
          action={{ label: t('common.edit'), onPress: () => setIsAsking(true) }}
        />
      )}
      {mayComeBack && !refundAccount && (
        <Button
          size="large"
          variant={order.refundStatus === 'due' ? 'primary' : 'secondary'}
          label={t('transfer.askRefundAccount')}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <RefundAccountSheet
          orderId={order.id}
          account={refundAccount}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
