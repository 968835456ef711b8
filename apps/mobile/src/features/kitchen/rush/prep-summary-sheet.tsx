import { prepSummary } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useBoard } from '../../common/order-actions/use-board';

export function PrepSummarySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const board = useBoard().data;
  const totals = prepSummary(board ? [...board.preparing, ...board.new] : []);

  return (
    <Sheet isTextOnly title={t('rush.toCook')} isOpen onClose={onClose}>
      {totals.length === 0 && <Text tone="muted">{t('board.empty.preparing')}</Text>}
      {totals.map(({ itemId, name, toCook, incoming, ways }) => (
        <Stack key={itemId} accessible role="group" aria-label={name} gap="none">
          <Text variant="title" tone={toCook > 0 ? 'default' : 'muted'}>
            {t('history.line', { count: toCook, name })}
          </Text>
          {ways.some(({ description }) => description) &&
            ways.map(({ description, qty }) => (
              <Text key={description} variant="strong" tone="info">
                {t('history.line', { count: qty, name: description || t('rush.plain') })}
              </Text>
            ))}
          {incoming > 0 && <Text tone="accent">{t('rush.incoming', { count: incoming })}</Text>}
        </Stack>
      ))}
    </Sheet>
  );
}
