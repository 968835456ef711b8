import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { TabBar } from '../ui/tab-bar';

export interface TabLook {
  label: string;
  icon: LucideIcon;
  count?: number;
}

/** Draws a tab navigator's routes with the design system's bar. */
export function TabNavigatorBar({
  state,
  navigation,
  tabs,
}: BottomTabBarProps & { tabs: Record<string, TabLook> }) {
  const items = state.routes.flatMap(({ name }, index) => {
    const tab = tabs[name];
    const onPress = () => navigation.navigate(name);
    return tab ? { ...tab, isSelected: index === state.index, onPress } : [];
  });
  return <TabBar items={items} />;
}
