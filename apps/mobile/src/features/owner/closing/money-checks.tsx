import type { Closing } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { Divider } from '../../../ui/divider';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { describeLine, nameOfWallet, tillLinesOf } from './closing-wording';
import { type Ticks, tillTickOf } from './ticks';
import { walletsToCheck } from './wallet-lines';

interface CheckProps {
  closing: Closing;
  ticks: Ticks;
}

export function TillCheck({ closing, ticks }: CheckProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const { sales, till } = closing;
  const tick = tillTickOf(closing);

  return (
    <Card gap="sm" aria-label={t('closing.till.title')}>
      <Stack gap="none" accessible>
        <Text variant="label" tone="muted">
          {t('closing.till.expected')}
        </Text>
        <Text variant="display" isTabular>
          {money(till.expected)}
        </Text>
        <Text variant="small" tone="muted">
          {t('closing.till.float')}
        </Text>
      </Stack>
      {tillLinesOf(closing).map(({ label, amount }) => (
        <AmountRow key={label} label={label} amount={money(amount)} />
      ))}
      <Checkbox
        label={t('closing.till.counted')}
        isChecked={ticks.has(tick)}
        onChange={(isTicked) => ticks.set(tick, isTicked)}
      />
      <Divider />
      <AmountRow
        label={`${t('closing.sales')} · ${t('reports.orders', { count: sales.orderCount })}`}
        amount={money(sales.amount)}
      />
    </Card>
  );
}

export function WalletChecks({ closing, ticks }: CheckProps) {
  const { t } = useTranslation();
  const money = useMoney();

  return walletsToCheck(closing).map((wallet) => (
    <Section
      key={`${wallet.provider} ${wallet.account}`}
      title={nameOfWallet(wallet)}
      subtitle={t('closing.wallet.steps')}
    >
      <Card gap="sm" aria-label={nameOfWallet(wallet)}>
        <Stack gap="none">
          {wallet.lines.map((line) => (
            <Checkbox
              key={line.tick}
              {...describeLine(line, money)}
              isChecked={ticks.has(line.tick)}
              onChange={(isTicked) => ticks.set(line.tick, isTicked)}
            />
          ))}
        </Stack>
        <Divider />
        <AmountRow label={t('closing.wallet.received')} amount={money(wallet.received)} />
        {wallet.sent !== 0 && (
          <AmountRow label={t('closing.wallet.sent')} amount={money(wallet.sent)} />
        )}
      </Card>
    </Section>
  ));
}
