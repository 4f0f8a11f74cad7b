import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { queryClient } from '@/lib/queryClient';
import { Toast } from '@/shared/components/Toast';

const Stack = createNativeStackNavigator();
const DESTINATIONS = [
  'Tabs',
  'Dashboard',
  'Phase',
  'Statistics',
  'Insights',
  'Tariff',
  'Bill',
  'MeterSettings',
  'Health',
  'Commissioning',
  'CommissioningRecord',
  'InstallerSettings',
  'Setup',
];
const Elsewhere = () => null;

/** Renders a page on top of the tabs. `navigation.getCurrentRoute()` tells where it led. */
export function renderPage(Page: ComponentType<any>, params?: object) {
  const navigation = createNavigationContainerRef<any>();
  const view = render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Tabs' }, { name: 'UnderTest', params }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="UnderTest" component={Page} />
          {DESTINATIONS.map((name) => (
            <Stack.Screen key={name} name={name} component={Elsewhere} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <Toast />
    </QueryClientProvider>,
  );
  return { ...view, navigation };
}

export const renderInApp = (element: ReactElement) => renderPage(() => element);
