import type { MenuItem } from '@food-delivery/contract';
import { isOrderable, sumOf } from '@food-delivery/domain';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pictureUri } from '../../../data/connection';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Picture } from '../../../ui/picture';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { cart } from '../../common/cart/cart';

export const DishCard = memo(function DishCard({
  item,
  onOpen,
}: {
  item: MenuItem;
  onOpen: (itemId: string) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const { id, name, description, price, photoUrl } = item;
  const available = isOrderable(item);
  const count = cart.use(({ lines }) =>
    sumOf(lines.map((line) => (line.itemId === id ? line.qty : 0))),
  );
  const ink = available ? 'default' : 'muted';

  return (
    <Card padding="sm" onPress={available ? () => onOpen(id) : undefined} style={styles.card}>
      <Row gap="md" align="stretch">
        <Stack gap="xs" fills justify="space-between" style={styles.words}>
          <Stack gap="none">
            <Text variant="strong" tone={ink}>
              {name}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {description}
            </Text>
          </Stack>
          <Row wraps>
            {!item.priceNeeded && (
              <Text variant="strong" tone={ink} isTabular>
                {money(price)}
              </Text>
            )}
            {!available && <Badge label={t('restaurant.unavailable')} />}
            {count > 0 && <Badge tone="accent" label={t('restaurant.inCart', { count })} />}
          </Row>
        </Stack>
        <Picture uri={pictureUri(photoUrl)} name={name} size="dish" isDimmed={!available} />
      </Row>
      {available && <AddMark />}
    </Card>
  );
});

/** Memoised, since it is the same on whichever dish a card is reused for. */
const AddMark = memo(function AddMark() {
  return (
    <View style={useStyles().add}>
      <Icon icon={Plus} tone="onSolid" />
    </View>
  );
});

const useStyles = makeStyles(({ tones }) => ({
  card: { flex: 1 },
  words: { paddingLeft: space.xs },
  add: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: tones.accent.solid,
  },
}));
