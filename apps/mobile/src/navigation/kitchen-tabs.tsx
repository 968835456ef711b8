import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bike from 'lucide-react-native/icons/bike';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../data/session-state';
import { useWorkplaceIfAny } from '../data/workplace';
import { useBoard } from '../features/common/order-actions/use-board';
import { useUnsettledCount } from '../features/common/order-actions/use-unsettled';
import { BoardScreen } from '../features/kitchen/board/board-screen';
import { MoreScreen } from '../features/kitchen/more/more-screen';
import { ChecklistNotice } from '../features/owner/getting-started/checklist-notice';
import { MenuScreen } from '../features/owner/menu/menu-screen';
import { ReportsScreen } from '../features/owner/reports/reports-screen';
import { KitchenQuestion } from '../features/owner/staff/kitchen-question';
import { DeliveriesScreen } from '../features/rider/deliveries/deliveries-screen';
import { useDeliveries } from '../features/rider/deliveries/use-deliveries';
import { RiderMoreScreen } from '../features/rider/more/rider-more-screen';
import type { KitchenTabParams } from '../shell/routes';
import { useIsWide } from '../ui/use-breakpoint';
import { TabNavigatorBar } from './tab-navigator-bar';

const Tabs = createBottomTabNavigator<KitchenTabParams>();

function BoardTab() {
  return <BoardScreen gettingStarted={<ChecklistNotice />} ownerQuestion={<KitchenQuestion />} />;
}

export function KitchenTabs() {
  return <AllowedTabs ownCount={useDeliveries().own?.length ?? 0} />;
}

/** Only the tabs that this person's switches allow exist. Memoised, since most news changes no tab. */
const AllowedTabs = memo(function AllowedTabs({ ownCount }: { ownCount: number }) {
  const workplace = useWorkplaceIfAny();
  const isRider = useUser().memberships.some((place) => place.isRider);
  const opensOnRoad = workplace ? workplace.isRider && !workplace.isOwner : isRider;
  const Bar = workplace ? KitchenTabBar : CountedTabBar;

  return (
    <Tabs.Navigator
      initialRouteName={opensOnRoad ? 'Deliveries' : undefined}
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }}
      tabBar={(props) => <Bar {...props} ownCount={ownCount} />}
    >
      {workplace && <Tabs.Screen name="Board" component={BoardTab} />}
      {(isRider || ownCount > 0) && <Tabs.Screen name="Deliveries" component={DeliveriesScreen} />}
      {workplace && <Tabs.Screen name="Menu" component={MenuScreen} />}
      {workplace && <Tabs.Screen name="Reports" component={ReportsScreen} />}
      <Tabs.Screen name="More" component={workplace ? MoreScreen : RiderMoreScreen} />
    </Tabs.Navigator>
  );
});

type BarProps = BottomTabBarProps & { ownCount: number; newCount?: number; unsettled?: number };

function KitchenTabBar(props: BarProps) {
  const board = useBoard().data;
  const newCount = board && board.new.length + board.payments.length;
  return <CountedTabBar {...props} newCount={newCount} unsettled={useUnsettledCount()} />;
}

/** Memoised, since most of the board's events change none of the counts. */
const CountedTabBar = memo(function CountedTabBar({
  newCount,
  ownCount,
  unsettled,
  ...bar
}: BarProps) {
  const { t } = useTranslation();
  const tabs = {
    Board: { label: t('navigation.Board'), icon: ClipboardList, count: newCount },
    Deliveries: { label: t('navigation.Deliveries'), icon: Bike, count: ownCount },
    Menu: { label: t('navigation.Menu'), icon: UtensilsCrossed },
    Reports: { label: t('navigation.Reports'), icon: ChartColumn },
    More: { label: t('navigation.More'), icon: Ellipsis, count: unsettled },
  };
  return <TabNavigatorBar {...bar} tabs={tabs} />;
});
