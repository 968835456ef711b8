import type { Order } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { Note } from '../../../ui/note';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { describeOptions } from '../../common/order-display/order-wording';

/** What to cook: quantities first, and no prices to read past. */
export function TicketLines({ order: { lines, note } }: { order: Order }) {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      {lines.map((line, index) => {
        const options = describeOptions(line, t);
        return (
          <Stack key={index} gap="none">
            <Text variant="large">{t('history.line', { count: line.qty, name: line.name })}</Text>
            {options ? (
              <Text variant="strong" tone="info">
                {options}
              </Text>
            ) : null}
            {line.note ? <Note text={line.note} /> : null}
          </Stack>
        );
      })}
      {note ? <Note title={t('orderRecord.wholeOrder')} text={note} /> : null}
    </Stack>
  );
}
