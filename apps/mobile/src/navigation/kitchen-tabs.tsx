import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bike from 'lucide-react-native/icons/bike';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../data/workplace';
import { useBoard } from '../features/common/order-actions/use-board';
import {
  useUnsettledCount,
  useUnsettledWatch,
} from '../features/common/order-actions/use-unsettled';
import { BoardScreen } from '../features/kitchen/board/board-screen';
import { MoreScreen } from '../features/kitchen/more/more-screen';
import { ChecklistNotice } from '../features/owner/getting-started/checklist-notice';
import { MenuScreen } from '../features/owner/menu/menu-screen';
import { ReportsScreen } from '../features/owner/reports/reports-screen';
import { DeliveriesScreen } from '../features/rider/deliveries/deliveries-screen';
import { useDeliveries } from '../features/rider/deliveries/use-deliveries';
import type { KitchenTabParams } from '../shell/routes';
import { useIsWide } from '../ui/use-breakpoint';
import { TabNavigatorBar } from './tab-navigator-bar';

const Tabs = createBottomTabNavigator<KitchenTabParams>();

function BoardTab() {
  return <BoardScreen gettingStarted={<ChecklistNotice />} />;
}

export function KitchenTabs() {
  const board = useBoard().data;
  const newCount = board && board.new.length + board.payments.length;
  const { ownCount } = useDeliveries();
  useUnsettledWatch();
  return <CountedTabs newCount={newCount} ownCount={ownCount} unsettled={useUnsettledCount()} />;
}

interface Counts {
  newCount: number | undefined;
  ownCount: number;
  unsettled: number;
}

/** Memoised, since most of the board's events change none of the counts. */
const CountedTabs = memo(function CountedTabs({ newCount, ownCount, unsettled }: Counts) {
  const { t } = useTranslation();
  const { isRider, isOwner } = useWorkplace();
  const tabs = {
    Board: { label: t('navigation.Board'), icon: ClipboardList, count: newCount },
    Deliveries: { label: t('navigation.Deliveries'), icon: Bike, count: ownCount },
    Menu: { label: t('navigation.Menu'), icon: UtensilsCrossed },
    Reports: { label: t('navigation.Reports'), icon: ChartColumn },
    More: { label: t('navigation.More'), icon: Ellipsis, count: unsettled },
  };

  return (
    <Tabs.Navigator
      initialRouteName={isRider && !isOwner ? 'Deliveries' : 'Board'}
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }}
      tabBar={(props) => <TabNavigatorBar {...props} tabs={tabs} />}
    >
      <Tabs.Screen name="Board" component={BoardTab} />
      {(isRider || ownCount > 0) && <Tabs.Screen name="Deliveries" component={DeliveriesScreen} />}
      <Tabs.Screen name="Menu" component={MenuScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
});
