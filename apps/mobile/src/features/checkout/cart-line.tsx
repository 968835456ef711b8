import type { MenuItem } from '@food-delivery/contract';
import {
  MAX_QUANTITY,
  type OrderLine,
  type QuoteProblem,
  soldOutChoices,
} from '@food-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pictureUri } from '../../data/connection';
import { useMoney } from '../../shell/use-money';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Picture } from '../../ui/picture';
import { QuantityStepper } from '../../ui/quantity-stepper';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { type CartEntry, replaceLine } from '../cart/cart';
import { DishSheet } from '../cart/dish-sheet';

interface CartLineProps {
  entry: CartEntry;
  item: MenuItem | undefined;
  priced: OrderLine | undefined;
  problem: QuoteProblem | undefined;
}

export function CartLine({ entry, item, priced, problem }: CartLineProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const [isEditing, setIsEditing] = useState(false);
  const { name, qty, each, note } = entry;
  const isGone = problem?.code === 'item-unavailable';
  const total = priced?.lineTotal ?? 0;
  const details = [...(priced?.options.map((option) => option.name) ?? []), note]
    .filter(Boolean)
    .join(', ');
  function describeProblem() {
    const [choice] = soldOutChoices(item?.optionGroups ?? [], entry.choiceIds);
    if (isGone) return t('checkout.unavailable');
    return choice
      ? t('checkout.choiceSoldOut', { name: choice.name })
      : t('checkout.optionsChanged');
  }
  const setQty = (next: number) => replaceLine(entry, { ...entry, qty: next });

  return (
    <Stack gap="sm" role="group" aria-label={name}>
      <Row gap="md" align="flex-start">
        <Picture uri={pictureUri(item?.photoUrl ?? null)} name={name} size="sm" isDimmed={isGone} />
        <Stack gap="none" fills>
          <Text variant="strong" isStruck={isGone}>
            {name}
          </Text>
          {details ? (
            <Text variant="small" tone="muted">
              {details}
            </Text>
          ) : null}
        </Stack>
        {!isGone && <Text isTabular>{money(total)}</Text>}
      </Row>
      {problem && <FieldError message={describeProblem()} />}
      {!problem && total !== each * qty && (
        <Badge tone="warning" label={t('checkout.priceChanged', { amount: money(each) })} />
      )}
      {isGone ? (
        <Button
          variant="secondary"
          label={t('common.removeNamed', { label: name })}
          onPress={() => setQty(0)}
        />
      ) : (
        <Row justify="space-between">
          <Button
            variant="quiet"
            label={t('common.edit')}
            aria-label={t('checkout.editNamed', { name })}
            onPress={() => setIsEditing(true)}
          />
          <QuantityStepper label={name} value={qty} min={0} max={MAX_QUANTITY} onChange={setQty} />
        </Row>
      )}
      {isEditing && item && (
        <DishSheet
          item={item}
          editing={entry}
          onClose={() => setIsEditing(false)}
          onDone={(edited) => {
            setIsEditing(false);
            replaceLine(entry, edited);
          }}
        />
      )}
    </Stack>
  );
}
