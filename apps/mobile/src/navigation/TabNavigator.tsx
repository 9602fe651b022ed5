import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemedIcon } from '../components/ThemedIcon';
import { LookupScreen } from '../features/lookup/home/LookupScreen';
import { SavedScreen } from '../features/saved/SavedScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useStrings } from '../locales/LocaleContext';
import { TAB_BAR_HEIGHT } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <ThemedIcon
        icon={icon}
        size={24}
        color={focused ? 'primary' : 'foregroundMuted'}
        fill={focused ? 'primaryContainer' : undefined}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const { tabs } = useStrings();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.foregroundMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, fontWeight: '600', lineHeight: 17 },
        tabBarStyle: { borderTopWidth: 1, elevation: 0, height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen name="Lookup" component={LookupScreen} options={createTabOptions(tabs.lookup, Search)} />
      <Tabs.Screen name="Saved" component={SavedScreen} options={createTabOptions(tabs.saved, Star)} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={createTabOptions(tabs.settings, Settings)} />
    </Tabs.Navigator>
  );
}
