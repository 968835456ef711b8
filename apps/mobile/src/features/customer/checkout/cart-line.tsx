import type { MenuItem } from '@food-delivery/contract';
import {
  MAX_QUANTITY,
  type OrderLine,
  type QuoteProblem,
  soldOutChoices,
} from '@food-delivery/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pictureUri } from '../../../data/connection';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { FieldError } from '../../../ui/field-error';
import { IconButton } from '../../../ui/icon-button';
import { Picture } from '../../../ui/picture';
import { QuantityStepper } from '../../../ui/quantity-stepper';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import type { CartEntry } from '../../common/cart/cart';
import { DishSheet } from '../../common/cart/dish-sheet';
import { removeLine, replaceLine } from '../../common/cart/edit-cart';
import { LineDetails } from '../../common/order-display/line-details';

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
  const { qty, each, note } = entry;
  const name = !problem && priced ? priced.name : entry.name;
  const isGone = problem?.code === 'item-unavailable';
  const total = priced?.lineTotal ?? 0;
  const options = priced?.options.map((option) => option.name).join(', ');
  function describeProblem() {
    const [choice] = soldOutChoices(item?.optionGroups ?? [], entry.choiceIds);
    if (isGone) return t('checkout.unavailable');
    return choice
      ? t('checkout.choiceSoldOut', { name: choice.name })
      : t('checkout.optionsChanged');
  }
  const setQty = (next: number) =>
    next === 0 ? removeLine(entry) : replaceLine(entry, { ...entry, qty: next });

  return (
    <Stack gap="sm" role="group" aria-label={name}>
      <Row gap="md" align="flex-start">
        <Picture uri={pictureUri(item?.photoUrl ?? null)} name={name} size="sm" isDimmed={isGone} />
        <Stack gap="none" fills>
          <Text variant="strong" isStruck={isGone}>
            {name}
          </Text>
          <LineDetails options={options} note={note} />
        </Stack>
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
        <Row wraps>
          <Text variant="large" isTabular style={styles.total}>
            {money(total)}
          </Text>
          <IconButton
            icon={Pencil}
            label={t('checkout.editNamed', { name })}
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
            if (replaceLine(entry, edited)) setIsEditing(false);
          }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
