import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAlertDelivery } from '@/features/alerts/hooks/useAlertDelivery';
import { useUnreadAlertCount } from '@/features/alerts/hooks/useAlertEvents';
import type { TabParams } from '@/lib/navigation';
import { AccountPage } from './AccountPage';
import { AlertCentrePage } from './AlertCentrePage';
import { FloatingTabBar } from './FloatingTabBar';
import { MeterListPage } from './MeterListPage';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  useAlertDelivery();
  const unread = useUnreadAlertCount();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Meters" getComponent={() => MeterListPage} />
      <Tab.Screen
        name="Alerts"
        getComponent={() => AlertCentrePage}
        options={{ tabBarBadge: unread || undefined }}
      />
      <Tab.Screen name="Account" getComponent={() => AccountPage} />
    </Tab.Navigator>
  );
}
