import type { User } from '@food-delivery/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../data/session-state';
import { useWorkplaceIfAny } from '../data/workplace';
import { SignInScreen } from '../features/account/sign-in/sign-in-screen';
import { SignUpScreen } from '../features/account/sign-in/sign-up-screen';
import { LinkScreen } from '../features/customer/restaurant/link-screen';
import { RestaurantScreen } from '../features/customer/restaurant/restaurant-screen';
import type { RootParams } from '../shell/routes';
import { restoringAcrossSignIn } from './across-sign-in';
import { kitchen, ordering } from './lazy-parts';
import { OrderingTabs } from './ordering-tabs';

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
    <Stack.Screen key="Setup" name="Setup" component={kitchen.screen('SetupScreen')} />,
  ];
  if (user.memberships.length > 0) {
    screens.push(
      <Stack.Screen key="Kitchen" name="Kitchen" component={kitchen.screen('KitchenTabs')} />,
    );
  }
  const first = entranceOf(user);
  return screens.sort((a, b) => Number(b.key === first) - Number(a.key === first));
}

/** Only the screens that this person may see exist, so losing a right closes its screens. */
export function RootNavigator() {
  const user = useSession((state) => state.user);
  const visit = useSession((state) => state.visit);
  const workplace = useWorkplaceIfAny();

  return (
    <Stack.Navigator UNSTABLE_router={restoringAcrossSignIn} screenOptions={{ headerShown: false }}>
      {!user && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="EmailCode" component={ordering.screen('EmailCodeScreen')} />
          <Stack.Screen name="ResetPassword" component={ordering.screen('ResetPasswordScreen')} />
        </Stack.Group>
      )}

      {user?.name === '' && (
        <Stack.Screen name="CompleteProfile" component={ordering.screen('CompleteProfileScreen')} />
      )}

      {user && user.name !== '' && (
        <Stack.Group navigationKey={user.id}>
          {entrances(user)}
          <Stack.Screen name="AddressEdit" component={ordering.screen('AddressEditScreen')} />

          <Stack.Screen name="Tracking" component={ordering.screen('TrackingScreen')} />
          <Stack.Screen name="Pay" component={ordering.screen('PayScreen')} />
        </Stack.Group>
      )}

      {user && user.memberships.length > 0 && (
        <Stack.Group navigationKey={user.id}>
          <Stack.Screen name="Account" component={kitchen.screen('AccountScreen')} />
          <Stack.Screen name="Cash" component={kitchen.screen('CashScreen')} />
        </Stack.Group>
      )}

      {user && workplace && (
        <Stack.Group navigationKey={`${user.id} ${workplace.restaurantId}`}>
          <Stack.Screen name="OrderDetail" component={kitchen.screen('OrderDetailScreen')} />
          <Stack.Screen name="ItemEdit" component={kitchen.screen('ItemEditScreen')} />
          <Stack.Screen name="MenuImport" component={kitchen.screen('MenuImportScreen')} />
          <Stack.Screen name="RestaurantSettings" component={kitchen.screen('SettingsScreen')} />
          <Stack.Screen name="Promotions" component={kitchen.screen('PromotionsScreen')} />
          <Stack.Screen name="PromotionEdit" component={kitchen.screen('PromotionEditScreen')} />
          <Stack.Screen name="Staff" component={kitchen.screen('StaffScreen')} />
          <Stack.Screen name="Checklist" component={kitchen.screen('ChecklistScreen')} />
          <Stack.Screen name="Share" component={kitchen.screen('ShareScreen')} />
          <Stack.Screen name="Ratings" component={kitchen.screen('RatingsScreen')} />
          <Stack.Screen
            name="PaymentAccounts"
            component={kitchen.screen('PaymentAccountsScreen')}
          />
          <Stack.Screen name="Blocked" component={kitchen.screen('BlockedScreen')} />
          <Stack.Screen name="Settle" component={kitchen.screen('SettleScreen')} />
          <Stack.Screen name="Closing" component={kitchen.screen('ClosingScreen')} />
          <Stack.Screen name="Receipts" component={kitchen.screen('ReceiptsScreen')} />
          <Stack.Screen name="PastOrders" component={kitchen.screen('PastOrdersScreen')} />
        </Stack.Group>
      )}

      <Stack.Group navigationKey={String(visit)}>
        <Stack.Screen name="Link" component={LinkScreen} />
        <Stack.Screen name="Restaurant" component={RestaurantScreen} />
        <Stack.Screen name="Checkout" component={ordering.screen('CheckoutScreen')} />
        <Stack.Screen name="Privacy" component={ordering.screen('PrivacyScreen')} />
        <Stack.Screen name="DeleteAccount" component={ordering.screen('DeleteAccountScreen')} />
      </Stack.Group>
      {/* Signing in changes the key, which closes the screen. */}
      <Stack.Screen
        name="ResetLink"
        component={ordering.screen('ResetLinkScreen')}
        navigationKey={user?.id}
      />
      <Stack.Screen name="Join" component={ordering.screen('JoinScreen')} />
    </Stack.Navigator>
  );
}
