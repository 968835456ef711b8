import type { Order, Restaurant } from '@food-delivery/contract';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '../../../ui/fact';
import { Stack } from '../../../ui/stack';
import { Stars } from '../../../ui/stars';
import { Text } from '../../../ui/text';

export function GivenRating({
  rating: { stars, comment },
}: {
  rating: NonNullable<Order['rating']>;
}) {
  return (
    <Stack gap="xs">
      <Stars value={stars} />
      {comment ? <Text>{comment}</Text> : null}
    </Stack>
  );
}

export function AverageRating({
  restaurant: { rating, ratingCount },
}: {
  restaurant: Pick<Restaurant, 'rating' | 'ratingCount'>;
}) {
  const { t } = useTranslation();
  if (rating === null) return null;
  const average = rating.toFixed(1);
  return (
    <View accessible role="img" aria-label={t('ratings.average', { average, count: ratingCount })}>
      <Fact icon={Star} tone="default" label={`${average} (${ratingCount})`} />
    </View>
  );
}
