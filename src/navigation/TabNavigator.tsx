import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { FleetScreen } from '../features/fleet/screens/FleetScreen';
import { HistoryScreen } from '../features/history/screens/HistoryScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { RentalListScreen } from '../features/rentals/screens/RentalListScreen';
import { RenterListScreen } from '../features/renters/screens/RenterListScreen';
import type { IconName } from '../shared/components/Icon';
import { TabBar } from '../shared/components/TabBar';
import type { TabRoutes } from '../shared/types/navigation';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home-variant',
  Rentals: 'calendar-range',
  Fleet: 'rv-truck',
  Renters: 'account-multiple',
  History: 'history',
};

export function TabNavigator() {
  const { t } = useTranslation();

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t('domain.tab.home') }}
      />
      <Tabs.Screen
        name="Rentals"
        component={RentalListScreen}
        options={{ title: t('domain.tab.rentals') }}
      />
      <Tabs.Screen
        name="Fleet"
        component={FleetScreen}
        options={{ title: t('domain.tab.fleet') }}
      />
      <Tabs.Screen
        name="Renters"
        component={RenterListScreen}
        options={{ title: t('domain.tab.renters') }}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={{ title: t('domain.tab.history') }}
      />
    </Tabs.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} icons={TAB_ICONS} />;
}
