import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MeterListPage } from './MeterListPage';
import type { TabParams } from '@/lib/navigation';
import { AccountPage } from './AccountPage';
import { AlertCentrePage } from './AlertCentrePage';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Meters" component={MeterListPage} />
      <Tab.Screen name="Alerts" component={AlertCentrePage} />
      <Tab.Screen name="Account" component={AccountPage} />
    </Tab.Navigator>
  );
}
