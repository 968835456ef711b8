import { MAX_PAYMENT_ACCOUNTS } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { paymentAccountsQuery } from '../../../data/payment-accounts';
import { useServerInfo } from '../../../data/server-info';
import { useUser } from '../../../data/session-state';
import { useWorkplace } from '../../../data/workplace';
import { OfflineBanner } from '../../../shell/offline-banner';
import { OwnerScreen } from '../../../shell/owner-screen';
import { toastError } from '../../../shell/toast-error';
import { useGoBack } from '../../../shell/use-go-back';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { IconButton } from '../../../ui/icon-button';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { mailCode } from '../../common/identity/code-field';
import { type AccountEdit, PaymentAccountSheet } from './payment-account-sheet';

export function PaymentAccountsScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const { email, hasPassword } = useUser();
  const isTest = useServerInfo()?.payments === 'test';
  const query = useQuery(paymentAccountsQuery(useWorkplace().restaurantId));
  const [editing, setEditing] = useState<AccountEdit>();

  function edit(next: AccountEdit) {
    if (hasPassword) setEditing(next);
    else mailCode(email).then(() => setEditing(next), toastError);
  }

  return (
    <OwnerScreen title={t('paymentAccounts.title')} query={query}>
      {({ accounts, isApproved }) => (
        <Screen
          header={<Header title={t('paymentAccounts.title')} onBack={goBack} />}
          banner={<OfflineBanner />}
          footer={
            accounts.length < MAX_PAYMENT_ACCOUNTS && (
              <Button size="large" label={t('paymentAccounts.add')} onPress={() => edit({})} />
            )
          }
        >
          {isTest && <Banner tone="warning" message={t('paymentAccounts.testServer')} />}
          {accounts.length === 0 && (
            <EmptyState
              icon={QrCode}
              title={t('paymentAccounts.emptyTitle')}
              message={t('paymentAccounts.emptyMessage')}
            />
          )}
          {accounts.length > 0 && !isTest && (
            <Banner
              tone={isApproved ? 'success' : 'warning'}
              title={t(isApproved ? 'paymentAccounts.approved' : 'paymentAccounts.pending')}
              message={t(
                isApproved ? 'paymentAccounts.approvedMessage' : 'paymentAccounts.pendingMessage',
              )}
            />
          )}
          {accounts.length > 0 && (
            <ListCard>
              {accounts.map((account) => (
                <ListRow
                  key={account.id}
                  icon={account.kind === 'bank' ? Landmark : Wallet}
                  title={account.provider}
                  subtitle={`${account.accountName}\n${account.accountNumber}`}
                  trailing={
                    <Row gap="none">
                      <IconButton
                        icon={Pencil}
                        label={t('checkout.editNamed', { name: account.provider })}
                        onPress={() => edit({ account })}
                      />
                      <IconButton
                        icon={Trash}
                        isCommitting
                        label={t('common.removeNamed', { label: account.provider })}
                        onPress={() => edit({ account, isRemoval: true })}
                      />
                    </Row>
                  }
                />
              ))}
            </ListCard>
          )}
          {editing && <PaymentAccountSheet {...editing} onClose={() => setEditing(undefined)} />}
        </Screen>
      )}
    </OwnerScreen>
  );
}
