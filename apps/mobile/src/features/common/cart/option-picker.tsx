import { isGroupSatisfied, type OptionGroup } from '@food-delivery/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Checkbox } from '../../../ui/checkbox';
import { RadioGroup } from '../../../ui/radio-group';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';

export function describePicks(
  { minPick, maxPick }: { minPick: number; maxPick: number },
  t: TFunction,
): string {
  if (minPick === 0) return t('restaurant.pickUpTo', { count: maxPick });
  if (minPick < maxPick) return t('restaurant.pickBetween', { min: minPick, max: maxPick });
  return minPick === 1 ? t('restaurant.pickOne') : t('restaurant.pickExactly', { count: minPick });
}

interface OptionPickerProps {
  group: OptionGroup;
  /** The picks of all of the dish's groups. */
  choiceIds: string[];
  onChange: (choiceIds: string[]) => void;
}

export function OptionPicker({ group, choiceIds, onChange }: OptionPickerProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const picked = group.choices.map(({ id }) => id).filter((id) => choiceIds.includes(id));
  const isFull = picked.length >= group.maxPick;
  const without = (ids: string[]) => choiceIds.filter((id) => !ids.includes(id));
  const options = group.choices.map(({ id, name, priceDelta, available }) => ({
    value: id,
    label: name,
    hint: available ? undefined : t('rush.soldOut'),
    isDisabled: !available,
    trailing: priceDelta === 0 ? undefined : `${priceDelta > 0 ? '+' : ''}${money(priceDelta)}`,
  }));

  return (
    <Section
      title={group.name}
      trailing={
        <Badge
          tone={isGroupSatisfied(group, choiceIds) ? 'neutral' : 'accent'}
          label={describePicks(group, t)}
        />
      }
    >
      {group.minPick === 1 && group.maxPick === 1 ? (
        <RadioGroup
          label={group.name}
          options={options}
          value={picked[0]}
          onChange={(id) => onChange([...without(picked), id])}
        />
      ) : (
        <Stack gap="none" role="group" aria-label={group.name}>
          {options.map(({ value, ...option }) => (
            <Checkbox
              key={value}
              {...option}
              isChecked={picked.includes(value)}
              isDisabled={option.isDisabled || (isFull && !picked.includes(value))}
              onChange={(isChecked) =>
                onChange(isChecked ? [...choiceIds, value] : without([value]))
              }
            />
          ))}
        </Stack>
      )}
    </Section>
  );
}
