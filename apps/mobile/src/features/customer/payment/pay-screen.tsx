import { claimInput, type Order } from '@food-delivery/contract';
import { stageOf } from '@food-delivery/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../../data/orders';
import { useServerInfo } from '../../../data/server-info';
import { FormFooter } from '../../../forms/form-footer';
import { useContractForm } from '../../../forms/use-contract-form';
import { formatTime } from '../../../i18n/format-time';
import { showToast } from '../../../platform/toast';
import { LoadingScreen } from '../../../shell/loading-screen';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import type { ScreenProps } from '../../../shell/routes';
import { Banner } from '../../../ui/banner';
import { Chip } from '../../../ui/chip';
import { ChipRow } from '../../../ui/chip-row';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { EarlierTransfer } from './earlier-transfer';
import { PayeeCard } from './payee-card';
import { ReferenceField } from './reference-field';
import { ReferenceSheet } from './reference-sheet';
import { useChosenAccount } from './use-chosen-account';
import { useLatestClaim } from './use-latest-claim';
import { useSendClaim } from './use-send-claim';
import { useTransfer } from './use-transfer';

export function PayScreen({ route }: ScreenProps<'Pay'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const toOrder = () => navigation.dispatch(StackActions.popTo('Tracking', { orderId }));

  if (!query.data)
    return <LoadingScreen title={t('transfer.title')} onBack={toOrder} query={query} />;
  return <PayForm order={query.data} onDone={toOrder} />;
}

function PayForm({ order, onDone }: { order: Order; onDone: () => void }) {
  const { t } = useTranslation();
  const query = useTransfer(order);
  const accounts = query.data?.accounts ?? [];
  const { account, replaced, choose } = useChosenAccount(accounts);
  const isAwaited = stageOf(order) === 'unpaid';
  const form = useContractForm(claimInput, { reference: '' });

  const sendClaim = useSendClaim(order.id);
  const latest = useLatestClaim(order);
  const [isCorrecting, setIsCorrecting] = useState(false);
  // As the screen opened, so that a report whose reply was lost does not become a second transfer.
  const [isAnother] = useState(order.claimedAt !== null && order.claim === null);

  const submit = form.submitWith(async ({ reference }) => {
    // The money may have gone to an account that has been replaced, so its successor is not named.
    const after = await sendClaim({ reference, accountId: (replaced ?? account)?.id, isAnother });
    if (after.claim?.reference !== reference && after.hasLooseClaim)
      showToast({ kind: 'done', title: t('transfer.sent.owner') });
    onDone();
  });

  return (
    <Screen
      header={
        <Header
          title={t('transfer.title')}
          subtitle={order.restaurantSnapshot.name}
          onBack={onDone}
        />
      }
      banner={
        <>
          <OfflineBanner />
          <PayNotice order={order} />
          {isAwaited && replaced && (
            <Banner
              tone="warning"
              title={t('transfer.accountReplaced')}
              message={t('transfer.accountWas', replaced)}
            />
          )}
        </>
      }
      footer={<FormFooter form={form} label={t('transfer.submit')} onPress={submit} />}
    >
      {isAnother && latest && (
        <Banner
          tone="warning"
          message={t('transfer.reportedBefore', { reference: latest.reference })}
          action={{ label: t('transfer.correctShort'), onPress: () => setIsCorrecting(true) }}
        />
      )}
      {isAwaited && !isAnother && <EarlierTransfer order={order} onUsed={onDone} />}
      {isAwaited && (
        <QueryView query={query}>
          {({ amount }) =>
            account ? (
              <Section title={t('transfer.stepSend')}>
                {accounts.length > 1 && (
                  <ChipRow label={t('transfer.provider')}>
                    {accounts.map(({ id, provider }) => (
                      <Chip
                        key={id}
                        label={provider}
                        isSelected={id === account.id}
                        onPress={() => choose(id)}
                      />
                    ))}
                  </ChipRow>
                )}
                <PayeeCard order={order} amount={amount} account={account} />
              </Section>
            ) : (
              <Banner tone="warning" message={t('transfer.noAccounts')} />
            )
          }
        </QueryView>
      )}
      <Section title={t(isAwaited ? 'transfer.stepClaim' : 'transfer.alreadySent')}>
        <ReferenceField control={form.control} onSubmit={submit} />
      </Section>
      {isCorrecting && latest && (
        <ReferenceSheet
          order={order}
          claim={latest}
          onClose={() => setIsCorrecting(false)}
          onSent={onDone}
        />
      )}
    </Screen>
  );
}

function PayNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isDemo = useServerInfo()?.isDemo;
  if (stageOf(order) !== 'unpaid' || !order.expiresAt)
    return (
      <Banner
        tone="warning"
        title={t('transfer.sendNothing')}
        message={t(order.claim ? 'tracking.detail.claimed' : 'transfer.notAwaited')}
      />
    );
  return (
    <Banner
      icon={Clock}
      message={
        isDemo ? t('transfer.demo') : t('transfer.payBy', { time: formatTime(order.expiresAt) })
      }
    />
  );
}
