import { MAX_NOTE_LENGTH, type MenuItem } from '@food-delivery/contract';
import { type CartLine, isGroupSatisfied, MAX_QUANTITY } from '@food-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pictureUri } from '../../../data/connection';
import { FormError } from '../../../forms/form-error';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Picture } from '../../../ui/picture';
import { QuantityStepper } from '../../../ui/quantity-stepper';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { type CartEntry, entryOf } from './cart';
import { describePicks, OptionPicker } from './option-picker';

interface DishSheetProps {
  item: MenuItem;
  /** The cart line that is being edited, if any. */
  editing?: CartLine;
  onDone: (entry: CartEntry) => void;
  onClose: () => void;
}

export function DishSheet({ item, editing, onDone, onClose }: DishSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const [draft, setDraft] = useState(
    editing ?? { itemId: item.id, qty: 1, choiceIds: [], note: '' },
  );
  const [hasTried, setHasTried] = useState(false);
  const picks = item.optionGroups
    .flatMap(({ choices }) => choices)
    .filter(({ id }) => draft.choiceIds.includes(id));
  // A pick that has since left the menu or sold out could never be unpicked.
  const choiceIds = picks.filter(({ available }) => available).map(({ id }) => id);
  const soldOut = item.available ? picks.filter(({ available }) => !available) : [item];
  const entry = entryOf({ ...draft, choiceIds, note: draft.note.trim() }, item);
  const unmet = item.optionGroups.find((group) => !isGroupSatisfied(group, choiceIds));

  const footer = (
    <>
      {soldOut.length > 0 && (
        <Banner
          tone="warning"
          message={t('cart.soldOut', { names: soldOut.map(({ name }) => name).join(', ') })}
        />
      )}
      {hasTried && unmet && <FormError message={`${unmet.name}: ${describePicks(unmet, t)}`} />}
      <Button
        size="large"
        label={t(editing ? 'restaurant.update' : 'restaurant.add')}
        trailing={money(entry.each * entry.qty)}
        isDisabled={!item.available}
        onPress={() => (unmet ? setHasTried(true) : onDone(entry))}
      />
    </>
  );

  return (
    <Sheet title={item.name} isOpen onClose={onClose} footer={footer}>
      <Row gap="lg">
        <Picture uri={pictureUri(item.photoUrl)} name={item.name} size="lg" />
        <Stack gap="xs" fills>
          <Text variant="large" isTabular>
            {money(item.price)}
          </Text>
          {item.description ? <Text tone="muted">{item.description}</Text> : null}
        </Stack>
      </Row>
      {item.optionGroups.map((group) => (
        <OptionPicker
          key={group.id}
          group={group}
          choiceIds={choiceIds}
          onChange={(ids) => setDraft({ ...draft, choiceIds: ids })}
        />
      ))}
      <Row justify="space-between">
        <Text variant="heading">{t('restaurant.quantity')}</Text>
        <QuantityStepper
          label={t('restaurant.quantity')}
          value={draft.qty}
          max={MAX_QUANTITY}
          onChange={(qty) => setDraft({ ...draft, qty })}
        />
      </Row>
      <TextField
        label={t('restaurant.note')}
        value={draft.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(note) => setDraft({ ...draft, note })}
      />
    </Sheet>
  );
}
