import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';

interface MoveButtonsProps {
  name: string;
  index: number;
  count: number;
  onMove: (step: -1 | 1) => void;
}

/** Buttons and not dragging, so that it works by keyboard and with a screen reader. */
export function MoveButtons({ name, index, count, onMove }: MoveButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <IconButton
        icon={ArrowUp}
        label={t('menu.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('menu.moveDown', { name })}
        isDisabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}
