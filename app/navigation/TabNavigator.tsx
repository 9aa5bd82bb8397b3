import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui/TabBar';

import { MapLibraryScreen } from '../maps/MapLibraryScreen';
import { ReceiversScreen } from '../receivers/ReceiversScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'MapLibrary', icon: 'map-outline', component: MapLibraryScreen },
  { name: 'Reports', icon: 'document-text-outline', component: ReportsScreen },
  { name: 'Receivers', icon: 'radio-outline', component: ReceiversScreen },
  { name: 'Settings', icon: 'settings-outline', component: SettingsScreen },
] as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS.map(({ name, icon }) => ({ label: t(`common.tabs.${name}`), icon }))}
          selectedIndex={state.index}
          onSelect={(index) => navigation.navigate(TABS[index].name)}
        />
      )}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
