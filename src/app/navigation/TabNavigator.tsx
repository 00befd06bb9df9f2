import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useAutomaticBackup } from '../../features/backup';
import { DocumentsScreen, useEditorRecovery } from '../../features/documents';
import { PresetsScreen } from '../../features/presets';
import { SettingsScreen } from '../../features/settings';
import { useEntitlementRefresh } from '../../features/subscription';
import { TermsScreen } from '../../features/terms';
import { TabBar } from '../../shared/ui';
import type { TabParamList } from '../../shared/ui/routes';

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(TabIcon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} /> };
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** Stays mounted from the end of onboarding on, so it also hosts the app's background tasks. */
export function TabNavigator(): ReactElement {
  useEntitlementRefresh();
  useAutomaticBackup();
  useEditorRecovery();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Documents"
        component={DocumentsScreen}
        options={createTabOptions(FileText)}
      />
      <Tabs.Screen
        name="Presets"
        component={PresetsScreen}
        options={createTabOptions(PaintRoller)}
      />
      <Tabs.Screen name="Terms" component={TermsScreen} options={createTabOptions(ScrollText)} />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(Settings)}
      />
    </Tabs.Navigator>
  );
}
