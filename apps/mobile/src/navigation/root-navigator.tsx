import type { User } from '@food-delivery/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../data/session-state';
import { AddressEditScreen } from '../features/addresses/address-edit-screen';
import { CompleteProfileScreen } from '../features/auth/complete-profile-screen';
import { EmailCodeScreen, ResetPasswordScreen } from '../features/auth/email-code-screens';
import { ResetLinkScreen } from '../features/auth/reset-link-screen';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { SignUpScreen } from '../features/auth/sign-up-screen';
import { BlockedScreen } from '../features/blocks/blocked-screen';
import { CashScreen } from '../features/cash/cash-screen';
import { ChecklistScreen } from '../features/checklist/checklist-screen';
import { CheckoutScreen } from '../features/checkout/checkout-screen';
import { JoinScreen } from '../features/join/join-screen';
import { ItemEditScreen } from '../features/menu-editing/item-edit-screen';
import { MenuImportScreen } from '../features/menu-import/menu-import-screen';
import { OrderDetailScreen } from '../features/order-detail/order-detail-screen';
import { PastOrdersScreen } from '../features/past-orders/past-orders-screen';
import { PayScreen } from '../features/payment/pay-screen';
import { PaymentAccountsScreen } from '../features/payment-accounts/payment-accounts-screen';
import { DeleteAccountScreen } from '../features/privacy/delete-account-screen';
import { PrivacyScreen } from '../features/privacy/privacy-screen';
import { AccountScreen } from '../features/profile/account-screen';
import { PromotionEditScreen } from '../features/promotions/promotion-edit-screen';
import { PromotionsScreen } from '../features/promotions/promotions-screen';
import { RatingsScreen } from '../features/ratings/ratings-screen';
import { ReceiptsScreen } from '../features/receipts/receipts-screen';
import { LinkScreen } from '../features/restaurant/link-screen';
import { RestaurantScreen } from '../features/restaurant/restaurant-screen';
import { SettingsScreen } from '../features/restaurant-setup/settings-screen';
import { SetupScreen } from '../features/restaurant-setup/setup-screen';
import { SettleScreen } from '../features/settle/settle-screen';
import { ShareScreen } from '../features/share/share-screen';
import { StaffScreen } from '../features/staff/staff-screen';
import { TrackingScreen } from '../features/tracking/tracking-screen';
import { KitchenTabs } from './kitchen-tabs';
import { OrderingTabs } from './ordering-tabs';
import type { RootParams } from './routes';

const Stack = createNativeStackNavigator<RootParams>();

function entranceOf({ role, memberships }: User): keyof RootParams {
  if (role === 'customer') return 'Ordering';
  if (memberships.length > 0) return 'Kitchen';
  return role === 'owner' ? 'Setup' : 'Ordering';
}

/** After a sign-in the stack opens on the screen that is listed first, whatever its initial route. */
function entrances(user: User) {
  const screens = [
    <Stack.Screen key="Ordering" name="Ordering" component={OrderingTabs} />,
    <Stack.Screen key="Setup" name="Setup" component={SetupScreen} />,
  ];
  if (user.memberships.length > 0) {
    screens.push(<Stack.Screen key="Kitchen" name="Kitchen" component={KitchenTabs} />);
  }
  const first = entranceOf(user);
  return screens.sort((a, b) => Number(b.key === first) - Number(a.key === first));
}

/** Only the screens that this person may see exist, so losing a right closes its screens. */
export function RootNavigator() {
  const user = useSession((state) => state.user);
  const visit = useSession((state) => state.visit);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!user && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Group>
      )}

      {user?.name === '' && (
        <Stack.Screen name="CompleteProfile" component={CompleteProfileScreen} />
      )}

      {user && user.name !== '' && (
        <Stack.Group navigationKey={user.id}>
          {entrances(user)}
          <Stack.Screen name="AddressEdit" component={AddressEditScreen} />

          <Stack.Screen name="Tracking" component={TrackingScreen} />
          <Stack.Screen name="Pay" component={PayScreen} />
        </Stack.Group>
      )}

      {user && user.memberships.length > 0 && (
        <Stack.Group navigationKey={user.id}>
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen name="ItemEdit" component={ItemEditScreen} />
          <Stack.Screen name="MenuImport" component={MenuImportScreen} />
          <Stack.Screen name="RestaurantSettings" component={SettingsScreen} />
          <Stack.Screen name="Promotions" component={PromotionsScreen} />
          <Stack.Screen name="PromotionEdit" component={PromotionEditScreen} />
          <Stack.Screen name="Staff" component={StaffScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
          <Stack.Screen name="Ratings" component={RatingsScreen} />
          <Stack.Screen name="PaymentAccounts" component={PaymentAccountsScreen} />
          <Stack.Screen name="Blocked" component={BlockedScreen} />
          <Stack.Screen name="Cash" component={CashScreen} />
          <Stack.Screen name="Settle" component={SettleScreen} />
          <Stack.Screen name="Receipts" component={ReceiptsScreen} />
          <Stack.Screen name="PastOrders" component={PastOrdersScreen} />
        </Stack.Group>
      )}

      <Stack.Group navigationKey={String(visit)}>
        <Stack.Screen name="Link" component={LinkScreen} />
        <Stack.Screen name="Restaurant" component={RestaurantScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
      {/* Signing in changes the key, which closes the screen. */}
      <Stack.Screen name="ResetLink" component={ResetLinkScreen} navigationKey={user?.id} />
      <Stack.Screen name="Join" component={JoinScreen} />
    </Stack.Navigator>
  );
}
