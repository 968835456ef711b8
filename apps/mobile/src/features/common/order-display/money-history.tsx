import type { Order, OrderMoney } from '@food-delivery/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { reportedCash } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDateTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Badge } from '../../../ui/badge';
import { Divider } from '../../../ui/divider';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { entriesOf, type MoneyAudience, type MoneyEntry } from './money-entries';

const SUMS = ['reported', 'due', 'refundDue', 'kept'] as const;

interface MoneyHistoryProps {
  order: Order;
  money: OrderMoney;
  audience: MoneyAudience;
}

/** What happened to an order's money, oldest first, and what is left. It goes inside a card. */
export function MoneyHistory({ order, money, audience }: MoneyHistoryProps) {
  const { t } = useTranslation();
  const format = useMoney();
  const entries = entriesOf(money, audience, t);
  const reported = reportedCash(order);
  // Cash that a rider says they took is not asked for again while the kitchen confirms it.
  const amounts = { ...money, reported, due: money.due - reported };
  // Until some money has moved, what is due is the order's total, which stands elsewhere.
  const sums = money.movements.length > 0 ? SUMS.filter((sum) => amounts[sum] > 0) : [];

  if (entries.length === 0) return <Text tone="muted">{t('money.nothing')}</Text>;
  return (
    <Stack>
      <Stack role="list">
        {entries.map((entry) => (
          <Entry key={entry.id} entry={entry} />
        ))}
      </Stack>
      {sums.length > 0 && <Divider />}
      {sums.map((sum) => (
        <AmountRow
          key={sum}
          variant="total"
          label={t(`money.${audience}.${sum}`)}
          amount={format(amounts[sum])}
        />
      ))}
    </Stack>
  );
}

function Entry({ entry }: { entry: MoneyEntry }) {
  const format = useMoney();
  const { at, title, amount, hasMoved, details, warning } = entry;
  return (
    <Stack accessible role="listitem" gap="xs">
      <Stack gap="none">
        <Row align="flex-start" justify="space-between">
          <Text variant="strong">{title}</Text>
          <Text
            variant={hasMoved ? 'strong' : 'body'}
            tone={hasMoved ? 'default' : 'muted'}
            isTabular
            style={styles.amount}
          >
            {format(amount)}
          </Text>
        </Row>
        {[...details, formatDateTime(at)].map((detail) => (
          <Text key={detail} variant="small" tone="muted" selectable>
            {detail}
          </Text>
        ))}
      </Stack>
      {warning && <Badge tone="danger" icon={TriangleAlert} label={warning} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
