import { useTranslation } from 'react-i18next';
import type { ShownOrder } from '../../../data/pending-orders';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { OrderBadges } from '../order-display/order-badges';
import { closeOrderSheet } from './order-sheet';

/** Replaces a question that no longer applies. Were it to vanish, a tap could land on another order. */
export function OvertakenSheet({ number, order }: { number: string; order?: ShownOrder }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('board.order', { number })} isOpen onClose={closeOrderSheet}>
      <Text variant="large">{t(order ? 'board.overtaken' : 'board.outOfSight')}</Text>
      {order && <OrderBadges order={order} />}
      <Button size="large" label={t('board.gotIt')} onPress={closeOrderSheet} />
    </Sheet>
  );
}
