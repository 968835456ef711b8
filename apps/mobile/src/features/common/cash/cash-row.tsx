import { sumOf } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { ListRow } from '../../../ui/list-row';
import { useCash, useCashTotal, useShortfalls } from './use-cash';

export function CashRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const held = useCashTotal();
  const holders = useCash().data?.flatMap((cash) => cash.holders) ?? [];
  const owedBack = sumOf(holders.map(({ amount }) => Math.max(0, -amount)));
  const shortfalls = useShortfalls().data?.flatMap(({ handovers }) => handovers) ?? [];
  const short = sumOf(shortfalls.map(({ owed }) => owed));
  const facts = [
    held > 0 && t('cash.toHandOver', { amount: money(held) }),
    short > 0 && t('cash.short', { amount: money(short) }),
    owedBack > 0 && t('cash.toPayBack', { amount: money(owedBack) }),
  ];

  return (
    <ListRow
      icon={Banknote}
      title={t('cash.title')}
      subtitle={facts.filter(Boolean).join(' · ') || undefined}
      onPress={() => navigation.navigate('Cash')}
    />
  );
}
