import type { DishState } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Subtitled } from '../../../ui/subtitled';
import { Text } from '../../../ui/text';

const FIELDS = ['name', 'category', 'price', 'available', 'description', 'options'] as const;

function useDishWording() {
  const { t } = useTranslation();
  const money = useMoney();
  const choiceOf = ({ name, priceDelta }: { name: string; priceDelta: number }) =>
    priceDelta === 0 ? name : `${name} ${priceDelta > 0 ? '+' : ''}${money(priceDelta)}`;
  const groupOf = ({ name, minPick, maxPick, choices }: DishState['options'][number]) =>
    t('menuImport.group', {
      name,
      picks: minPick === maxPick ? String(minPick) : `${minPick}–${maxPick}`,
      choices: choices.map(choiceOf).join(', '),
    });

  return (dish: DishState) => ({
    ...dish,
    price: dish.price === null ? t('menuImport.priceNeeded') : money(dish.price),
    available: t(dish.available ? 'menuImport.yes' : 'menuImport.no'),
    options: dish.options.map(groupOf).join('\n'),
  });
}

interface DishPreviewProps {
  row: number;
  dish: DishState;
  /** Given for a dish that is on the menu already, of which only the changes are shown. */
  before?: DishState;
}

export function DishPreview({ row, dish, before }: DishPreviewProps) {
  const { t } = useTranslation();
  const wordingOf = useDishWording();
  const next = wordingOf(dish);
  const old = before && wordingOf(before);
  const details = old
    ? FIELDS.filter((field) => old[field] !== next[field]).map((field) =>
        t('menuImport.change', {
          label: t(`menu.${field}`),
          before: old[field] || t('menuImport.nothing'),
          after: next[field],
        }),
      )
    : [next.description, next.options].filter(Boolean);

  return (
    <Card padding="md" gap="xs">
      <Row align="flex-start">
        <Subtitled subtitle={t('menuImport.dishPlace', { category: dish.category, row })}>
          <Text variant="strong">{dish.name}</Text>
        </Subtitled>
        {dish.price === null ? (
          <Badge tone="warning" label={next.price} />
        ) : (
          <Text variant="strong" isTabular>
            {next.price}
          </Text>
        )}
      </Row>
      {details.map((detail) => (
        <Text key={detail} variant="small">
          {detail}
        </Text>
      ))}
      {!dish.available && dish.price !== null && <Badge label={t('restaurant.unavailable')} />}
    </Card>
  );
}
