import type { Report } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';

/** Where the cash that was collected is now. The rows add up to it. */
export function CashFigures({ cash }: Pick<Report, 'cash'>) {
  const { t } = useTranslation();
  const money = useMoney();
  if (Object.values(cash).every((amount) => amount === 0)) return null;
  const rarer = [
    ['returned', cash.returned - cash.returnedFromTill],
    ['shortfall', cash.shortfall],
    ['forgiven', cash.forgiven],
  ] as const;
  const rows = [
    ['held', cash.held],
    ['handedOver', cash.handedOver],
    ...rarer.filter(([, amount]) => amount !== 0),
  ] as const;

  return (
    <Section title={t('reports.cash.title')}>
      <Card gap="sm" aria-label={t('reports.cash.title')}>
        {rows.map(([where, amount]) => (
          <AmountRow key={where} label={t(`reports.cash.${where}`)} amount={money(amount)} />
        ))}
        <Divider />
        <AmountRow
          variant="total"
          label={t('reports.cash.collected')}
          amount={money(cash.collected)}
        />
        {cash.returnedFromTill > 0 && (
          <Text variant="small" tone="muted">
            {t('reports.cash.returnedFromTill', { amount: money(cash.returnedFromTill) })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

const FATES = ['sent', 'due', 'keptWithoutSale'] as const;

export function RefundFigures({ refunds }: Pick<Report, 'refunds'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  if (FATES.every((fate) => refunds[fate] === 0)) return null;

  return (
    <Section title={t('reports.refunds.title')}>
      <Card gap="sm" aria-label={t('reports.refunds.title')}>
        {FATES.map((fate) => (
          <AmountRow
            key={fate}
            label={t(`reports.refunds.${fate}`)}
            amount={money(refunds[fate])}
          />
        ))}
        {refunds.due > 0 && (
          <Button
            variant="secondary"
            label={t('settle.title')}
            onPress={() => navigation.navigate('Settle')}
          />
        )}
      </Card>
    </Section>
  );
}
