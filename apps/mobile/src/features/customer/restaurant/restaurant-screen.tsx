import type { Menu } from '@food-delivery/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dishesOf, menuQuery } from '../../../data/menu';
import { useIsSignedIn } from '../../../data/session-state';
import { takeEarlyTap } from '../../../platform/page-data';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import type { ScreenProps } from '../../../shell/routes';
import { useGoBack } from '../../../shell/use-go-back';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { DishSheet } from '../../common/cart/dish-sheet';
import { addToCart } from '../../common/cart/edit-cart';
import { useCartBar } from '../../common/cart/use-cart-bar';
import { useDeliveryAddress } from '../addresses/use-addresses';
import { FavouriteButton } from './favourite-button';
import { MenuList } from './menu-list';

export function RestaurantScreen({ route }: ScreenProps<'Restaurant'>) {
  return <RestaurantMenu restaurantId={route.params.restaurantId} />;
}

export function RestaurantMenu({ restaurantId }: { restaurantId: string }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const goBack = useGoBack('Ordering');
  const query = useQuery({ ...menuQuery(restaurantId), enabled: useIsFocused() });
  const restaurant = query.data?.restaurant;

  return (
    <Screen
      isFixed
      width="wide"
      header={
        <Header
          title={restaurant?.name ?? t('restaurant.title')}
          subtitle={restaurant?.cuisine}
          onBack={goBack}
          actions={isSignedIn && restaurant && <FavouriteButton restaurant={restaurant} />}
        />
      }
      banner={<OfflineBanner />}
      footer={useCartBar(restaurantId)}
    >
      <QueryView query={query}>{(menu) => <Dishes menu={menu} />}</QueryView>
    </Screen>
  );
}

/** Holds the open dish apart from the screen, so that a tap draws the sheet and nothing else. */
const Dishes = memo(function Dishes({ menu }: { menu: Menu }) {
  const [openId, setOpenId] = useState(takeEarlyTap);
  const address = useDeliveryAddress();
  // The outcome of a checkout can open another screen, which a sheet would lie over.
  const isFocused = useIsFocused();
  const openDish = dishesOf(menu).find(({ id }) => id === openId);
  const close = () => setOpenId(undefined);

  return (
    <>
      <MenuList menu={menu} onOpen={setOpenId} />
      {openDish && isFocused && (
        <DishSheet
          item={openDish}
          onClose={close}
          onDone={(entry) =>
            void addToCart(menu.restaurant, entry, address).then((isAdded) => isAdded && close())
          }
        />
      )}
    </>
  );
});
