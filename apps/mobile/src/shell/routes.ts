import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OrderingTabParams = Record<'Home' | 'Orders' | 'Deals' | 'Profile', undefined>;

export type KitchenTabParams = Record<
  'Board' | 'Deliveries' | 'Menu' | 'Reports' | 'More',
  undefined
>;

interface Screens {
  SignIn: undefined;
  SignUp: undefined;
  EmailCode: undefined;
  ResetPassword: undefined;
  ResetLink: { token: string };
  CompleteProfile: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  Join: { inviteToken: string };

  Ordering: NavigatorScreenParams<OrderingTabParams> | undefined;
  AddressEdit: { addressId?: string } | undefined;
  Restaurant: { restaurantId: string };
  Link: { slug: string };
  Checkout: undefined;
  Tracking: { orderId: string };
  Pay: { orderId: string };

  Setup: undefined;
  Kitchen: NavigatorScreenParams<KitchenTabParams> | undefined;
  OrderDetail: { orderId: string };
  ItemEdit: { itemId?: string; categoryId?: string } | undefined;
  MenuImport: undefined;
  RestaurantSettings: undefined;
  Promotions: undefined;
  PromotionEdit: { promotionId?: string } | undefined;
  Staff: undefined;
  Account: undefined;
  Checklist: undefined;
  Share: undefined;
  Ratings: undefined;
  PaymentAccounts: undefined;
  Blocked: undefined;
  Cash: undefined;
  Settle: undefined;
  Closing: undefined;
  Receipts: undefined;
  PastOrders: undefined;
}

// React Navigation needs an index signature, which a mapped type has and an interface lacks.
export type RootParams = { [Name in keyof Screens]: Screens[Name] };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how `useNavigation` learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends RootParams {}
  }
}
