import type { Report } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format-time';
import { useMoney } from '../../shell/use-money';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

const SHOWN_AT_FIRST = 3;

export function MissingReceipts({
  report: { missingReceipts, missingReceiptCount },
}: {
  report: Report;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = isExpanded ? missingReceipts : missingReceipts.slice(0, SHOWN_AT_FIRST);
  const count = missingReceipts.length;

  return (
    <Section
      title={t('reports.missingTitle')}
      subtitle={t('reports.missing', { count: missingReceiptCount })}
    >
      <ListCard>
        {shown.map(({ id, number, total, placedAt }) => (
          <ListRow
            key={id}
            title={t('reports.orderNumber', { number })}
            subtitle={`${formatDateTime(placedAt)} · ${money(total)}`}
            trailing={
              <Badge tone="warning" icon={TriangleAlert} label={t('reports.missingBadge')} />
            }
            onPress={() => navigation.navigate('OrderDetail', { orderId: id })}
          />
        ))}
      </ListCard>
      {shown.length < count && (
        <Button
          variant="quiet"
          label={t('reports.missingShowAll', { count })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && count < missingReceiptCount && (
        <Text variant="small" tone="muted">
          {t('reports.missingCapped', { count })}
        </Text>
      )}
    </Section>
  );
}
