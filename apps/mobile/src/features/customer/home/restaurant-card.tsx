import type { NearbyRestaurant } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { pictureUri } from '../../../data/connection';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Picture } from '../../../ui/picture';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { OpenState } from '../../common/restaurant/open-state';
import { AverageRating } from '../../common/restaurant/rating-views';
import { useDealWording } from '../../common/restaurant/use-deal-wording';
import { DeliveryFacts } from '../restaurant/delivery-facts';
import { FavouriteButton } from '../restaurant/favourite-button';
import { useUsableDeals } from '../restaurant/use-usable-deals';

export const RestaurantCard = memo(function RestaurantCard({
  restaurant,
}: {
  restaurant: NearbyRestaurant;
}) {
  const navigation = useNavigation();
  const money = useMoney();
  const wording = useDealWording();
  const { id, name, cuisine, coverUrl, logoUrl, isOpen, distanceKm } = restaurant;
  const [deal] = useUsableDeals()(restaurant.deals);

  return (
    <View style={styles.grows}>
      <Card
        style={styles.grows}
        padding="none"
        gap="none"
        onPress={() => navigation.navigate('Restaurant', { restaurantId: id })}
      >
        <Picture
          uri={pictureUri(coverUrl ?? logoUrl)}
          name={name}
          aspectRatio={2.5}
          corner="none"
          isDimmed={!isOpen}
        />
        <Stack gap="sm" padding="md">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Row wraps>
            <OpenState restaurant={restaurant} />
            <AverageRating restaurant={restaurant} />
            <Text variant="small" tone="muted">
              {cuisine}
            </Text>
          </Row>
          <DeliveryFacts restaurant={restaurant} distanceKm={distanceKm} />
          {restaurant.dishes.map((dish) => (
            <AmountRow key={dish.id} label={dish.name} amount={money(dish.price)} />
          ))}
        </Stack>
        {deal && (
          <View style={styles.deal}>
            <Badge tone="accent" isSolid icon={TicketPercent} label={wording(deal).headline} />
          </View>
        )}
      </Card>
      <View style={styles.heart}>
        <FavouriteButton restaurant={restaurant} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  deal: { position: 'absolute', top: space.md, left: space.md },
  heart: { position: 'absolute', top: space.sm, right: space.sm },
});
