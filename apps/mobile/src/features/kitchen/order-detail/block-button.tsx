import type { Order } from '@food-delivery/contract';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { Text } from '../../../ui/text';
import { useBlocks } from '../../common/restaurant/use-blocks';

export function BlockButton({ order, customerId }: { order: Order; customerId: string }) {
  const { t } = useTranslation();
  const { query, block, unblock } = useBlocks(customerId);
  if (order.view !== 'owner')
    return (
      <Text variant="small" tone="muted">
        {t('blocks.ownerOnly')}
      </Text>
    );
  if (!query.data) return null;

  if (query.data.length > 0) {
    return (
      <Banner
        tone="warning"
        icon={UserX}
        message={t('blocks.isBlocked')}
        action={{ label: t('blocks.unblock'), onPress: () => unblock(customerId) }}
      />
    );
  }

  async function ask() {
    const question = {
      title: t('blocks.title', { name: order.customerName }),
      message: t('blocks.message'),
    };
    if (await confirm({ ...question, confirmLabel: t('blocks.confirm'), isDestructive: true }))
      block(order.id);
  }
  return (
    <Button variant="quiet" icon={UserX} label={t('blocks.block')} onPress={() => void ask()} />
  );
}
