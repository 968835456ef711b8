import { useNavigation } from '@react-navigation/native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playOnce } from '../../platform/sound';
import { showToast } from '../../platform/toast';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { BusySheet } from '../rush/public/busy-sheet';
import { PauseSheet } from '../rush/public/pause-sheet';
import { PrepSummarySheet } from '../rush/public/prep-summary-sheet';
import { SoldOutSheet } from '../rush/public/sold-out-sheet';

export function BoardTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'pause' | 'busy' | 'soldOut' | 'prep'>();
  const close = () => setSheet(undefined);

  function testSound() {
    playOnce('ring');
    showToast({ kind: 'info', title: t('board.soundTested') });
  }

  return (
    <>
      <ChipRow label={t('board.tools')}>
        <Chip icon={Pause} label={t('rush.pause')} onPress={() => setSheet('pause')} />
        <Chip icon={Flame} label={t('rush.busy')} onPress={() => setSheet('busy')} />
        <Chip icon={CircleOff} label={t('rush.soldOut')} onPress={() => setSheet('soldOut')} />
        <Chip icon={CookingPot} label={t('rush.toCook')} onPress={() => setSheet('prep')} />
        <Chip
          icon={Search}
          label={t('pastOrders.title')}
          onPress={() => navigation.navigate('PastOrders')}
        />
        <Chip
          icon={ReceiptText}
          label={t('receipts.title')}
          onPress={() => navigation.navigate('Receipts')}
        />
        <Chip icon={Volume2} label={t('board.testSound')} onPress={testSound} />
      </ChipRow>
      {sheet === 'pause' && <PauseSheet onClose={close} />}
      {sheet === 'busy' && <BusySheet onClose={close} />}
      {sheet === 'soldOut' && <SoldOutSheet onClose={close} />}
      {sheet === 'prep' && <PrepSummarySheet onClose={close} />}
    </>
  );
}
