import type { Report } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';

export function MissingReceipts({
  report: { missingReceipts, missingReceiptCount },
}: {
  report: Report;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();

  return (
    <Section
      title={t('reports.missingTitle')}
      subtitle={t('reports.missing', { count: missingReceiptCount })}
    >
      <ListCard>
        {missingReceipts.map(({ id, number, total, placedAt }) => (
          <ListRow
            key={id}
            title={t('reports.orderNumber', { number })}
            subtitle={`${formatDateTime(placedAt)}\n${money(total)}`}
            trailing={
              <Badge tone="warning" icon={TriangleAlert} label={t('reports.missingBadge')} />
            }
            onPress={() => navigation.navigate('OrderDetail', { orderId: id })}
          />
        ))}
      </ListCard>
      <Button
        variant="quiet"
        label={t('reports.missingShowAll')}
        onPress={() => navigation.navigate('Receipts')}
      />
    </Section>
  );
}
