import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { HomeScreen } from '../features/customer/home/home-screen';
import type { OrderingTabParams } from '../shell/routes';
import { useIsWide } from '../ui/use-breakpoint';
import { ordering } from './lazy-parts';
import { TabNavigatorBar } from './tab-navigator-bar';

const Tabs = createBottomTabNavigator<OrderingTabParams>();

export function OrderingTabs() {
  const { t } = useTranslation();
  const tabs = {
    Home: { label: t('navigation.Home'), icon: House },
    Orders: { label: t('navigation.Orders'), icon: ReceiptText },
    Deals: { label: t('navigation.Deals'), icon: TicketPercent },
    Profile: { label: t('navigation.Profile'), icon: UserRound },
  };

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }}
      tabBar={(props) => <TabNavigatorBar {...props} tabs={tabs} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Orders" component={ordering.screen('OrdersScreen')} />
      <Tabs.Screen name="Deals" component={ordering.screen('DealsScreen')} />
      <Tabs.Screen name="Profile" component={ordering.screen('ProfileTab')} />
    </Tabs.Navigator>
  );
}
