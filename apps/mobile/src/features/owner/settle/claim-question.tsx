import {
  type ClaimToSettle,
  isProblem,
  isSameValue,
  type MoneyAccount,
  refundInput,
} from '@food-delivery/contract';
import { formatAmount, isUnsettled } from '@food-delivery/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { FormTextField } from '../../../forms/form-text-field';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { describeError } from '../../../i18n/describe-error';
import { CallButton } from '../../../shell/call-button';
import { CopyRow } from '../../../shell/copy-row';
import { toastError } from '../../../shell/toast-error';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { EvenRow } from '../../../ui/even-row';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { reloadClaims } from '../../common/order-actions/use-unsettled';
import { AccountRows } from '../../common/order-display/account-rows';

export function ClaimQuestion({ claim, onRefund }: { claim: ClaimToSettle; onRefund: () => void }) {
  const { t } = useTranslation();
  const money = useMoney();
  const {
    id: claimId,
    status,
    amount,
    reference,
    account,
    isRepeated,
    refundAccount,
    order,
  } = claim;
  const { restaurantId, customerName, customerPhone } = order;

  async function recordNoMoney() {
    const title = t('settle.confirmTitle', { number: order.number, answer: t('settle.noMoney') });
    if (!(await confirm({ title, message: t('settle.final'), confirmLabel: t('profile.confirm') })))
      return;
    await api.recordNoMoney({ params: { restaurantId, claimId } }).catch(toastError);
    await reloadClaims(restaurantId);
  }

  return (
    <Stack gap="sm">
      <Stack gap="none">
        {isUnsettled(status) && (
          <Text variant="strong">{t(`settle.why.${status}`, { amount: money(amount) })}</Text>
        )}
        <Text selectable>{t('transfer.referenceIs', { reference })}</Text>
        {account ? <Text tone="muted">{t('transfer.sentTo', { account })}</Text> : null}
      </Stack>
      {isRepeated && (
        <Badge tone="danger" isSolid icon={TriangleAlert} label={t('transfer.repeated')} />
      )}
      {status === 'not-received' && order.paidOnline > 0 && (
        <Banner message={t('settle.paidSince')} />
      )}
      <Text variant="small" tone={refundAccount ? 'default' : 'warning'}>
        {refundAccount ? t('transfer.refundGoesTo', refundAccount) : t('settle.noRefundAccount')}
      </Text>
      <Button label={t('settle.recordRefund')} onPress={onRefund} />
      <EvenRow>
        <Button
          variant="secondary"
          label={t('settle.noMoney')}
          onPress={() => void recordNoMoney()}
        />
        {!refundAccount && customerPhone ? (
          <CallButton name={customerName} phone={customerPhone} />
        ) : null}
      </EvenRow>
    </Stack>
  );
}

export function RefundSheet({ claim, onClose }: { claim: ClaimToSettle; onClose: () => void }) {
  const { t } = useTranslation();
  const money = useMoney();
  const {
    id: claimId,
    amount,
    refundAccount,
    order: { restaurantId, number },
  } = claim;
  const [opened] = useState(refundAccount);
  // The money may have left before a correction showed, so the first record after one is refused.
  const [seen, setSeen] = useState(refundAccount);
  const describeFailure = (error: unknown) =>
    isProblem(error, 'changed-meanwhile') ? t('settle.notRecorded') : describeError(error);
  const form = useContractForm(refundInput, { refundReference: '' }, { describeFailure });
  const submit = form.submitWith(async (typed) => {
    const body = { ...typed, seen: { refundAccount: seen } };
    try {
      await api.recordRefund({ params: { restaurantId, claimId }, body });
    } catch (error) {
      if (isProblem(error, 'changed-meanwhile')) {
        setSeen(error.document.current?.refundAccount as MoneyAccount | null);
      }
      throw error;
    } finally {
      await reloadClaims(restaurantId);
    }
    onClose();
  });

  return (
    <Sheet title={t('settle.refundTitle', { number })} isOpen onClose={onClose}>
      {claim.status !== 'refund-due' && (
        <Banner tone="warning" message={t('settle.checkFirst', { reference: claim.reference })} />
      )}
      <Text tone="muted">{t('settle.refundSteps')}</Text>
      <CopyRow
        isLarge
        label={t('transfer.amount')}
        value={money(amount)}
        copied={formatAmount(amount)}
      />
      {!isSameValue(opened, refundAccount) && (
        <Banner
          tone="warning"
          title={t('settle.accountCorrected')}
          message={opened ? t('settle.accountWas', opened) : t('settle.accountGiven')}
        />
      )}
      {refundAccount && <AccountRows account={refundAccount} />}
      <ShortForm form={form} label={t('settle.markRefunded')} onSubmit={submit}>
        <FormTextField
          name="refundReference"
          label={t('settle.refundReference')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      </ShortForm>
    </Sheet>
  );
}
