import type { MenuItem } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pictureUri } from '../../../data/connection';
import { useMoney } from '../../../shell/use-money';
import { Card } from '../../../ui/card';
import { Picture } from '../../../ui/picture';
import { Pressable } from '../../../ui/pressable';
import { Row } from '../../../ui/row';
import { Subtitled } from '../../../ui/subtitled';
import { Text } from '../../../ui/text';
import { describeStock } from '../../common/restaurant/describe-stock';

export function DishRow({
  item,
  canEdit,
  children,
}: {
  item: MenuItem;
  canEdit: boolean;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { id: itemId, name, price, photoUrl, available } = item;

  const summary = (
    <Row gap="md" fills>
      <Picture uri={pictureUri(photoUrl)} name={name} size="sm" isDimmed={!available} />
      <Subtitled
        subtitle={[!item.priceNeeded && money(price), describeStock(item, t)]
          .filter(Boolean)
          .join(' · ')}
      >
        <Text variant="strong">{name}</Text>
      </Subtitled>
    </Row>
  );
  return (
    <Card padding="sm">
      <Row>
        {canEdit ? (
          <Pressable
            aria-label={t('checkout.editNamed', { name })}
            onPress={() => navigation.navigate('ItemEdit', { itemId })}
            style={styles.fill}
          >
            {summary}
          </Pressable>
        ) : (
          summary
        )}
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, flexDirection: 'row' } });
