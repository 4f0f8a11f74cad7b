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
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen name="Dashboard" getComponent={() => DashboardPage} />
            <Stack.Screen name="Phase" getComponent={() => PhasePage} />
            <Stack.Screen name="Statistics" getComponent={() => StatisticsPage} />
            <Stack.Screen name="Insights" getComponent={() => InsightsPage} />
            <Stack.Screen name="Tariff" getComponent={() => TariffPage} />
            <Stack.Screen name="Bill" getComponent={() => BillPage} />
            <Stack.Screen name="BillLines" getComponent={() => BillLinesPage} />
            <Stack.Screen name="WhatIf" getComponent={() => WhatIfPage} />
            <Stack.Screen name="OtherPlan" getComponent={() => OtherPlanPage} />
            <Stack.Screen name="MeterSettings" getComponent={() => MeterSettingsPage} />
            <Stack.Screen name="Health" getComponent={() => HealthPage} />
            <Stack.Screen name="Solar" getComponent={() => SolarPage} />
            <Stack.Screen name="Supply" getComponent={() => SupplyPage} />
            <Stack.Screen name="Commissioning" getComponent={() => CommissioningPage} />
            <Stack.Screen name="CommissioningRecord" getComponent={() => CommissioningRecordPage} />
            <Stack.Screen name="InstallerSettings" getComponent={() => InstallerSettingsPage} />
            <Stack.Screen name="History" getComponent={() => HistoryPage} />
            <Stack.Screen name="Import" getComponent={() => ImportPage} />
            <Stack.Screen name="Sharing" getComponent={() => SharingPage} />
            <Stack.Screen name="Setup" getComponent={() => MeterSetupPage} />
          </>
        ) : (
          <Stack.Screen name="SignIn" getComponent={() => SignInPage} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
