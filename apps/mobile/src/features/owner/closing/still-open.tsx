import type { Closing } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { type OpenItem, openItemsOf } from './open-items';

const ICONS = { Cash: Banknote, Settle: Scale, Receipts: ReceiptText, Board: ClipboardList };

export function StillOpen({ closing }: { closing: Closing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = openItemsOf(closing, useMoney());
  if (items.length === 0) return null;

  function open(place: OpenItem['leadsTo']) {
    if (typeof place === 'object') navigation.navigate('OrderDetail', place);
    else if (place === 'Board') navigation.navigate('Kitchen', { screen: place }, { pop: true });
    else navigation.navigate(place);
  }

  return (
    <Section
      title={t('closing.open.title')}
      subtitle={closing.date === closing.today ? undefined : t('closing.open.asOfNow')}
    >
      <ListCard>
        {items.map(({ key, title, subtitle, leadsTo }) => (
          <ListRow
            key={key}
            icon={ICONS[typeof leadsTo === 'object' ? 'Board' : leadsTo]}
            tone="warning"
            title={title}
            subtitle={subtitle}
            onPress={() => open(leadsTo)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
