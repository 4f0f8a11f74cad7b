import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { WEB_APP_PATH } from '@smart-meter/core/api/app-identity';
import type { StackParams } from '@/lib/navigation';

/** Gives each screen of the web build an address. Phones take no links from other apps. */
export const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: WEB_APP_PATH.replaceAll('/', ''),
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: { screens: { Meters: '', Alerts: 'alerts', Account: 'account' } },
      Setup: 'setup',
      Dashboard: 'meters/:meterId',
      Phase: 'meters/:meterId/phase/:phase',
      Statistics: 'meters/:meterId/statistics',
      Insights: 'meters/:meterId/insights',
      Tariff: 'meters/:meterId/tariff',
      Bill: 'meters/:meterId/bill',
      BillLines: 'meters/:meterId/bill/:from',
      WhatIf: 'meters/:meterId/what-if',
      OtherPlan: 'meters/:meterId/what-if/plan',
      Health: 'meters/:meterId/health',
      Solar: 'meters/:meterId/solar',
      Supply: 'meters/:meterId/supply',
      Commissioning: 'meters/:meterId/commissioning',
      CommissioningRecord: 'meters/:meterId/record',
      InstallerSettings: 'meters/:meterId/installer',
      History: 'meters/:meterId/history',
      Import: 'meters/:meterId/import',
      Sharing: 'meters/:meterId/sharing',
      MeterSettings: 'meters/:meterId/settings',
    },
  },
};
