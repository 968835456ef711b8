import { useQuery } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { menuQuery } from '../../../data/menu';
import { useWorkplace } from '../../../data/workplace';
import { OfflineBanner } from '../../../shell/offline-banner';
import { useGoBack } from '../../../shell/use-go-back';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { AverageRating, GivenRating } from '../../common/restaurant/rating-views';
import { FoundOrders } from './found-orders';

export function RatingsScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const restaurant = useQuery(menuQuery(useWorkplace().restaurantId)).data?.restaurant;

  return (
    <Screen
      isFixed
      header={
        <Header
          title={t('ratings.title')}
          onBack={goBack}
          actions={restaurant && <AverageRating restaurant={restaurant} />}
        />
      }
      banner={<OfflineBanner />}
    >
      <FoundOrders
        isPlain
        filter={{ isRated: true }}
        empty={
          <EmptyState
            icon={Star}
            title={t('ratings.emptyTitle')}
            message={t('ratings.emptyMessage')}
          />
        }
      >
        {({ rating }) => rating && <GivenRating rating={rating} />}
      </FoundOrders>
    </Screen>
  );
}
