import { type MoneyAccount, moneyAccountInput, type Order } from '@food-delivery/contract';
import { awaitsPayment, type ClaimStatus, isUnsettled } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { useUser } from '../../../data/session-state';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import type { Tone } from '../../../ui/palette';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { AccountFields } from '../../common/order-display/account-rows';
import { useTransfer } from './use-transfer';

const TONES: Record<ClaimStatus, Tone> = {
  waiting: 'warning',
  received: 'success',
  'not-received': 'danger',
  unanswered: 'warning',
  overtaken: 'warning',
  late: 'warning',
  'refund-due': 'warning',
  refunded: 'info',
  'no-money': 'neutral',
};

/** What became of each transfer that the customer claimed, and the way to get one back. */
export function TransferHistory({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { data, refetch } = useTransfer(order);
  const [isAsking, setIsAsking] = useState(false);
  const claims = data?.claims ?? [];
  const open = awaitsPayment(order) ? undefined : claims.find(({ status }) => isUnsettled(status));
  const mayHavePaid =
    order.paymentProvider === 'transfer' && !awaitsPayment(order) && order.paidOnline === 0;
  if (claims.length === 0 && !mayHavePaid) return null;

  return (
    <Section title={t('transfer.history')}>
      {claims.map(({ id, status, amount, reference, refundReference }) => (
        <Card key={id} gap="xs">
          <Row justify="space-between" wraps>
            <Text variant="large" isTabular>
              {money(amount)}
            </Text>
            <Badge tone={TONES[status]} label={t(`transfer.status.${status}`)} />
          </Row>
          <Text variant="small" tone="muted" selectable>
            {t('transfer.referenceIs', { reference })}
          </Text>
          {refundReference ? (
            <Text variant="strong" selectable>
              {t('transfer.refundReferenceIs', { reference: refundReference })}
            </Text>
          ) : null}
        </Card>
      ))}
      {open?.refundAccount && (
        <Banner
          message={t('transfer.refundGoesTo', open.refundAccount)}
          action={{ label: t('common.edit'), onPress: () => setIsAsking(true) }}
        />
      )}
      {open && !open.refundAccount && (
        <Button
          size="large"
          variant={order.refundStatus === 'due' ? 'primary' : 'secondary'}
          label={t('transfer.askRefundAccount')}
          onPress={() => setIsAsking(true)}
        />
      )}
      {mayHavePaid && (
        <Button
          variant="quiet"
          label={t(claims.length > 0 ? 'transfer.sentAnother' : 'transfer.alreadySent')}
          onPress={() => navigation.navigate('Pay', { orderId: order.id })}
        />
      )}
      {isAsking && (
        <RefundAccountSheet
          orderId={order.id}
          account={open?.refundAccount}
          onSaved={refetch}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Section>
  );
}

interface RefundAccountSheetProps {
  orderId: string;
  account: MoneyAccount | null | undefined;
  onSaved: () => Promise<unknown>;
  onClose: () => void;
}

function RefundAccountSheet({ orderId, account, onSaved, onClose }: RefundAccountSheetProps) {
  const { t } = useTranslation();
  const { name } = useUser();
  const form = useContractForm(
    moneyAccountInput,
    account ?? { provider: '', accountName: name, accountNumber: '' },
  );
  const submit = form.submitWith(async (body) => {
    await api.setRefundAccount({ params: { orderId }, body });
    await onSaved();
    onClose();
  });

  return (
    <Sheet title={t('transfer.refundAccountTitle')} isOpen onClose={onClose}>
      <ShortForm form={form} label={t('common.save')} onSubmit={submit}>
        <AccountFields />
      </ShortForm>
    </Sheet>
  );
}
