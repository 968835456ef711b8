import type { AvailabilityInput, MenuItem } from '@food-delivery/contract';
import { type Choice, findByWords } from '@food-delivery/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dishesOf, menuQuery } from '../../../data/menu';
import { useWorkplace } from '../../../data/workplace';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { RadioGroup } from '../../../ui/radio-group';
import { SearchField } from '../../../ui/search-field';
import { Sheet } from '../../../ui/sheet';
import { SwitchRow } from '../../../ui/switch';
import { Text } from '../../../ui/text';
import { describeStock } from '../../common/restaurant/describe-stock';
import { useMenuEdits } from '../../common/restaurant/use-menu-edits';
import { untilOpening } from './pause-sheet';
import { useKitchen } from './use-kitchen';

/** A sheet draws all of its rows, and a search finds the rest. */
const MAX_SHOWN = 25;

const choicesOf = ({ optionGroups }: MenuItem) => optionGroups.flatMap(({ choices }) => choices);
const hasAnythingOff = (item: MenuItem) =>
  [item, ...choicesOf(item)].some(({ available }) => !available);

export function SoldOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { restaurantId } = useWorkplace();
  const { kitchen } = useKitchen();
  const edits = useMenuEdits(restaurantId);
  const dishes = dishesOf(useQuery(menuQuery(restaurantId)).data);
  // Settled on opening, so that no row moves from under a finger.
  const [offIds] = useState(() => new Set(dishes.filter(hasAnythingOff).map(({ id }) => id)));
  const [length, setLength] = useState<'opening' | 'manual'>('opening');
  const [search, setSearch] = useState('');

  const names = new Set([...dishes, ...dishes.flatMap(choicesOf)].map(({ name }) => name));
  const wanted = new Set(findByWords([...names], search, (name) => name));
  const isWanted = ({ name }: { name: string }) => wanted.has(name);
  const matches = dishes
    .filter((item) => isWanted(item) || choicesOf(item).some(isWanted))
    .sort((a, b) => Number(offIds.has(b.id)) - Number(offIds.has(a.id)));
  const lengths = [
    { value: 'opening', label: untilOpening(kitchen, t) },
    { value: 'manual', label: t('rush.untilSwitchedBack') },
  ] as const;

  return (
    <Sheet title={t('rush.soldOut')} isOpen onClose={onClose}>
      <RadioGroup label={t('rush.howLong')} options={lengths} value={length} onChange={setLength} />
      <SearchField label={t('rush.searchStock')} value={search} onChangeText={setSearch} />
      {matches.slice(0, MAX_SHOWN).map((item) => (
        <DishStock
          key={item.id}
          item={item}
          isChoiceShown={(choice) =>
            !choice.available || (search.trim() !== '' && isWanted(choice))
          }
          onChange={(change) =>
            edits.setAvailability(item, { ...change, untilNextOpening: length === 'opening' })
          }
        />
      ))}
      {matches.length === 0 && <Text tone="muted">{t('menu.noMatch')}</Text>}
      {matches.length > MAX_SHOWN && (
        <Text tone="muted">{t('rush.searchForMore', { count: matches.length - MAX_SHOWN })}</Text>
      )}
    </Sheet>
  );
}

interface DishStockProps {
  item: MenuItem;
  /** The others wait behind a button. */
  isChoiceShown: (choice: Choice) => boolean;
  onChange: (change: AvailabilityInput) => void;
}

function DishStock({ item, isChoiceShown, onChange }: DishStockProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const choices = choicesOf(item);
  const shown = choices.filter((choice) => isExpanded || isChoiceShown(choice));

  return (
    <Card padding="md" gap="none" aria-label={item.name}>
      <SwitchRow
        label={item.name}
        hint={describeStock(item, t)}
        isChecked={item.available}
        isDisabled={item.priceNeeded}
        onChange={(available) => onChange({ available })}
      />
      {shown.length > 0 && <Divider />}
      {shown.map((choice) => (
        <SwitchRow
          key={choice.id}
          label={choice.name}
          hint={describeStock(choice, t)}
          isChecked={choice.available}
          onChange={(available) => {
            setIsExpanded(isExpanded || available);
            onChange({ available, choiceId: choice.id });
          }}
        />
      ))}
      {shown.length < choices.length && (
        <Button
          variant="quiet"
          label={t('rush.choices', { count: choices.length })}
          aria-label={t('rush.choicesOf', { name: item.name })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
