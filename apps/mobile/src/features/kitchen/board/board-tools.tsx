import { useNavigation } from '@react-navigation/native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playOnce } from '../../../platform/sound';
import { showToast } from '../../../platform/toast';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { ChipRow } from '../../../ui/chip-row';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { BusySheet } from '../rush/busy-sheet';
import { PauseSheet } from '../rush/pause-sheet';
import { PrepSummarySheet } from '../rush/prep-summary-sheet';
import { SoldOutSheet } from '../rush/sold-out-sheet';
import { SampleOrderButton } from './sample-order-button';

function useTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState<'pause' | 'busy' | 'soldOut' | 'prep'>();
  const close = () => setOpen(undefined);

  function testSound() {
    playOnce('ring');
    showToast({ kind: 'info', title: t('board.soundTested') });
  }

  const tools = [
    { icon: Pause, label: t('rush.pause'), onPress: () => setOpen('pause') },
    { icon: Flame, label: t('rush.busy'), onPress: () => setOpen('busy') },
    { icon: CircleOff, label: t('rush.soldOut'), onPress: () => setOpen('soldOut') },
    { icon: CookingPot, label: t('rush.toCook'), onPress: () => setOpen('prep') },
    {
      icon: Search,
      label: t('pastOrders.title'),
      onPress: () => navigation.navigate('PastOrders'),
    },
    {
      icon: ReceiptText,
      label: t('receipts.title'),
      onPress: () => navigation.navigate('Receipts'),
    },
    { icon: Volume2, label: t('board.testSound'), onPress: testSound },
  ];
  const sheet = (
    <>
      {open === 'pause' && <PauseSheet onClose={close} />}
      {open === 'busy' && <BusySheet onClose={close} />}
      {open === 'soldOut' && <SoldOutSheet onClose={close} />}
      {open === 'prep' && <PrepSummarySheet onClose={close} />}
    </>
  );
  return { tools, sheet };
}

export function ToolChips() {
  const { t } = useTranslation();
  const { tools, sheet } = useTools();
  return (
    <>
      <ChipRow label={t('board.tools')}>
        {tools.map((tool) => (
          <Chip key={tool.label} {...tool} />
        ))}
      </ChipRow>
      {sheet}
    </>
  );
}

/** A phone keeps the tools behind one button, and gives their room to the orders. */
export function ToolsButton() {
  const { t } = useTranslation();
  const { tools, sheet } = useTools();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <Button
        variant="secondary"
        icon={SlidersHorizontal}
        label={t('board.openTools')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('board.tools')} isOpen={isOpen} onClose={close}>
        <ListCard>
          {tools.map(({ icon, label, onPress }) => (
            <ListRow
              key={label}
              icon={icon}
              title={label}
              onPress={() => {
                close();
                onPress();
              }}
            />
          ))}
        </ListCard>
        <SampleOrderButton onSent={close} />
      </Sheet>
      {sheet}
    </>
  );
}
