import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { serverUrl } from '../platform/server-url';
import type { RootParams } from '../shell/routes';

/** Every screen's URL. On a phone, `fooddelivery://app/…` opens the same screens. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: ['fooddelivery://', serverUrl],
  // The library's own gives up after 150 ms, and a slow phone would open without the link.
  getInitialURL: () => Linking.getInitialURL().catch(() => null),
  // A restaurant's link is as short as it can be, and so lies outside /app.
  getStateFromPath(path, options) {
    const [, slug] = /^\/?r\/([\w-]+)/.exec(path) ?? [];
    return slug
      ? { routes: [{ name: 'Link', path: `/r/${slug}`, params: { slug } }] }
      : getStateFromPath(path, options);
  },
  config: {
    path: 'app',
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      EmailCode: 'sign-in/code',
      ResetPassword: 'sign-in/reset',
      ResetLink: 'reset/:token',
      CompleteProfile: 'welcome',
      Privacy: 'privacy',
      DeleteAccount: 'delete-account',
      Join: 'join/:inviteToken',

      Ordering: { screens: { Home: 'home', Orders: 'orders', Deals: 'deals', Profile: 'profile' } },
      AddressEdit: 'address/:addressId?',
      Restaurant: 'restaurants/:restaurantId',
      Link: 'r/:slug',
      Checkout: 'checkout',
      Tracking: 'orders/:orderId',
      Pay: 'orders/:orderId/pay',

      Setup: 'setup',
      Kitchen: {
        screens: {
          Board: 'kitchen/orders',
          Deliveries: 'kitchen/deliveries',
          Menu: 'kitchen/menu',
          Reports: 'kitchen/reports',
          More: 'kitchen/more',
        },
      },
      OrderDetail: 'kitchen/orders/:orderId',
      ItemEdit: 'kitchen/dish/:itemId?',
      MenuImport: 'kitchen/import',
      RestaurantSettings: 'kitchen/settings',
      Promotions: 'kitchen/promotions',
      PromotionEdit: 'kitchen/promotion/:promotionId?',
      Staff: 'kitchen/staff',
      Account: 'kitchen/account',
      Checklist: 'kitchen/checklist',
      Share: 'kitchen/share',
      Ratings: 'kitchen/ratings',
      PaymentAccounts: 'kitchen/payments',
      Blocked: 'kitchen/blocked',
      Cash: 'kitchen/cash',
      Settle: 'kitchen/settle',
      Closing: 'kitchen/closing',
      Receipts: 'kitchen/receipts',
      PastOrders: 'kitchen/past-orders',
    },
  },
};
