import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../i18n/format-phone';
import { formatDate } from '../../../i18n/format-time';
import { OfflineBanner } from '../../../shell/offline-banner';
import { OwnerScreen } from '../../../shell/owner-screen';
import { useGoBack } from '../../../shell/use-go-back';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { ListRow } from '../../../ui/list-row';
import { LongList } from '../../../ui/long-list';
import { Screen } from '../../../ui/screen';
import { useBlocks } from '../../common/restaurant/use-blocks';

export function BlockedScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const { query, unblock } = useBlocks();

  return (
    <OwnerScreen title={t('blocks.listTitle')} query={query}>
      {(blocks) => (
        <Screen
          isFixed
          header={<Header title={t('blocks.listTitle')} onBack={goBack} />}
          banner={<OfflineBanner />}
        >
          <LongList
            items={blocks}
            keyOf={({ id }) => id}
            empty={
              <EmptyState
                icon={UserX}
                tone="neutral"
                title={t('blocks.emptyTitle')}
                message={t('blocks.emptyMessage')}
              />
            }
          >
            {({ customerId, name, phone, createdAt }) => (
              <Card padding="none">
                <ListRow
                  title={name}
                  subtitle={`${formatPhone(phone)}\n${t('blocks.since', { date: formatDate(createdAt) })}`}
                  trailing={
                    <Button
                      variant="secondary"
                      label={t('blocks.unblock')}
                      aria-label={t('blocks.unblockNamed', { name })}
                      onPress={() => unblock(customerId)}
                    />
                  }
                />
              </Card>
            )}
          </LongList>
        </Screen>
      )}
    </OwnerScreen>
  );
}
