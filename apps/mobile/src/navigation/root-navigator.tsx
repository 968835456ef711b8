import type { User } from '@food-delivery/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../data/session-state';
import { AddressEditScreen } from '../features/addresses/address-edit-screen';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { SignUpScreen } from '../features/auth/sign-up-screen';
import { CheckoutScreen } from '../features/checkout/checkout-screen';
import { OrderDetailScreen } from '../features/order-detail/order-detail-screen';
import { AccountScreen } from '../features/profile/account-screen';
import { RestaurantScreen } from '../features/restaurant/restaurant-screen';
import { SetupScreen } from '../features/restaurant-setup/setup-screen';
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

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!user && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </Stack.Group>
      )}

      {user && (
        <Stack.Group navigationKey={user.id}>
          {entrances(user)}
          <Stack.Screen name="AddressEdit" component={AddressEditScreen} />
          <Stack.Screen name="Restaurant" component={RestaurantScreen} />
          <Stack.Screen name="Checkout" component={CheckoutScreen} />
          <Stack.Screen name="Tracking" component={TrackingScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
        </Stack.Group>
      )}

      {user && user.memberships.length > 0 && (
        <Stack.Group navigationKey={user.id}>
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
