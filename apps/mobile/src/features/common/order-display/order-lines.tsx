import type { OrderLine } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../../shell/use-money';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { LineDetails } from './line-details';

type ShownLine = Omit<OrderLine, 'options'> & { options: { name: string }[] };

/** What was ordered, with the names and prices that it had then. */
export function OrderLines({ order }: { order: { lines: ShownLine[] } }) {
  const { t } = useTranslation();
  const money = useMoney();

  return (
    <Stack role="list">
      {order.lines.map(({ qty, name, options, note, lineTotal }, index) => (
        <Row key={index} accessible role="listitem" align="flex-start">
          <Text variant="strong" tone="accent" isTabular style={styles.quantity}>
            {t('orderRecord.quantity', { count: qty })}
          </Text>
          <Stack gap="none" fills>
            <Row align="flex-start" justify="space-between">
              <Text variant="strong">{name}</Text>
              <Text isTabular style={styles.amount}>
                {money(lineTotal)}
              </Text>
            </Row>
            <LineDetails options={options.map((option) => option.name).join(', ')} note={note} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  quantity: { minWidth: space.xl, flexShrink: 0 },
  amount: { flexShrink: 0 },
});
