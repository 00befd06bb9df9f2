import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SignInScreen } from '../../features/account';
import { AccountScreen } from '../../features/backup';
import {
  CustomerDetailScreen,
  CustomerEditorScreen,
  CustomersScreen,
} from '../../features/customers';
import {
  DocumentDetailScreen,
  DocumentEditorScreen,
  DocumentPreviewScreen,
  RecentlyDeletedScreen,
} from '../../features/documents';
import { ShoppingListScreen } from '../../features/estimating';
import { PresetEditorScreen } from '../../features/presets';
import { ExportScreen } from '../../features/reports';
import { BusinessSetupScreen, OnboardingScreen, RatesScreen } from '../../features/settings';
import { PaywallScreen, ProScreen } from '../../features/subscription';
import { ClauseEditorScreen } from '../../features/terms';
import { useLocalState } from '../../shared/infrastructure/query/storeQueries';
import { IS_ONBOARDED_STATE } from '../../shared/infrastructure/store/onboardingState';
import { useNavigationTheme } from '../../shared/ui';
import type { RootStackParamList } from '../../shared/ui/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No route is a native modal: sheets and dialogs are drawn in the root view, which a modal covers.
export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const { data: isOnboarded, error } = useLocalState(IS_ONBOARDED_STATE);

  if (error) {
    throw error;
  }
  if (isOnboarded === undefined) {
    return <View testID="launch-screen" />;
  }
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
        <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
        <Stack.Screen name="DocumentPreview" component={DocumentPreviewScreen} />
        <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="PresetEditor" component={PresetEditorScreen} />
        <Stack.Screen name="ClauseEditor" component={ClauseEditorScreen} />
        <Stack.Screen name="Customers" component={CustomersScreen} />
        <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
        <Stack.Screen name="CustomerEditor" component={CustomerEditorScreen} />
        <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} />
        <Stack.Screen name="Rates" component={RatesScreen} />
        <Stack.Screen name="Pro" component={ProScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
