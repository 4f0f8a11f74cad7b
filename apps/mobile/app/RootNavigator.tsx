import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useTranslation } from 'react-i18next';
import { LiveConnection } from '@/features/live/components/LiveConnection';
import type { StackParams } from '@/lib/navigation';
import { useColors } from '@/lib/theme';
import { useAuthStore } from '@/stores/authStore';
import { SignInPage } from './(auth)/SignInPage';
import { TabNavigator } from './(tabs)/TabNavigator';
import { coveredScreens } from './coveredScreens';
import { linking } from './linking';
import { HistoryPage } from './meter/HistoryPage';
import { ImportPage } from './meter/ImportPage';
import { BillLinesPage } from './meter/BillLinesPage';
import { BillPage } from './meter/BillPage';
import { InsightsPage } from './meter/InsightsPage';
import { DashboardPage } from './meter/DashboardPage';
import { HealthPage } from './meter/HealthPage';
import { SolarPage } from './meter/SolarPage';
import { SupplyPage } from './meter/SupplyPage';
import { CommissioningPage } from './meter/CommissioningPage';
import { CommissioningRecordPage } from './meter/CommissioningRecordPage';
import { InstallerSettingsPage } from './meter/InstallerSettingsPage';
import { MeterSettingsPage } from './meter/MeterSettingsPage';
import { MeterSetupPage } from './meter/MeterSetupPage';
import { OtherPlanPage } from './meter/OtherPlanPage';
import { PhasePage } from './meter/PhasePage';
import { SharingPage } from './meter/SharingPage';
import { StatisticsPage } from './meter/StatisticsPage';
import { TariffPage } from './meter/TariffPage';
import { WhatIfPage } from './meter/WhatIfPage';
import { screenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const signedIn = useAuthStore((state) => state.status === 'signedIn');
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={SplashScreen.hide}
    >
      {signedIn && <LiveConnection />}
      {/* From iOS 26 a swipe anywhere goes back, and would take over a finger on a chart. */}
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          presentation: coveredScreens.presentation,
        }}
      >
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Dashboard" component={DashboardPage} />
            <Stack.Screen name="Phase" component={PhasePage} />
            <Stack.Screen name="Statistics" component={StatisticsPage} />
            <Stack.Screen name="Insights" component={InsightsPage} />
            <Stack.Screen name="Tariff" component={TariffPage} />
            <Stack.Screen name="Bill" component={BillPage} />
            <Stack.Screen name="BillLines" component={BillLinesPage} />
            <Stack.Screen name="WhatIf" component={WhatIfPage} />
            <Stack.Screen name="OtherPlan" component={OtherPlanPage} />
            <Stack.Screen name="MeterSettings" component={MeterSettingsPage} />
            <Stack.Screen name="Health" component={HealthPage} />
            <Stack.Screen name="Solar" component={SolarPage} />
            <Stack.Screen name="Supply" component={SupplyPage} />
            <Stack.Screen name="Commissioning" component={CommissioningPage} />
            <Stack.Screen name="CommissioningRecord" component={CommissioningRecordPage} />
            <Stack.Screen name="InstallerSettings" component={InstallerSettingsPage} />
            <Stack.Screen name="History" component={HistoryPage} />
            <Stack.Screen name="Import" component={ImportPage} />
            <Stack.Screen name="Sharing" component={SharingPage} />
            <Stack.Screen name="Setup" component={MeterSetupPage} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInPage} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
