import type { Report } from '@food-delivery/contract';
import { hasIdDiscount } from '@food-delivery/domain';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../../data/server-info';
import { useWorkplace } from '../../../data/workplace';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { useCsvExport } from './use-report';

export function IdDiscountTotals({ report }: { report: Report }) {
  const { t } = useTranslation();
  const money = useMoney();
  const logExport = useCsvExport(useWorkplace().restaurantId, 'senior-pwd-discounts');
  const { orderCount, vatRemoved, amountOff } = report.idDiscounts;
  if (!hasIdDiscount(useServerInfo()?.country)) return null;

  return (
    <Section
      title={t('idDiscount.reportTitle')}
      subtitle={t('reports.orders', { count: orderCount })}
    >
      <Card gap="sm" aria-label={t('idDiscount.reportTitle')}>
        <AmountRow label={t('idDiscount.vatRemoved')} amount={money(vatRemoved)} />
        <AmountRow label={t('idDiscount.amountOff')} amount={money(amountOff)} />
        <AmountRow
          variant="total"
          label={t('orderRecord.total')}
          amount={money(vatRemoved + amountOff)}
        />
        <Button
          variant="secondary"
          icon={Download}
          label={t('idDiscount.exportLog')}
          isLoading={logExport.isPending}
          onPress={() => logExport.mutate(report)}
        />
      </Card>
    </Section>
  );
}
