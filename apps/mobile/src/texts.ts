import { accountTexts } from '@/features/account/texts';
import { alertsTexts } from '@/features/alerts/texts';
import { authTexts } from '@/features/auth/texts';
import { billsTexts } from '@/features/bills/texts';
import { commissioningTexts } from '@/features/commissioning/texts';
import { correctionsTexts } from '@/features/corrections/texts';
import { dashboardTexts } from '@/features/dashboard/texts';
import { energyTexts } from '@/features/energy/texts';
import { importsTexts } from '@/features/imports/texts';
import { healthTexts } from '@/features/health/texts';
import { insightsTexts } from '@/features/insights/texts';
import { installationTexts } from '@/features/installation/texts';
import { keysTexts } from '@/features/keys/texts';
import { liveTexts } from '@/features/live/texts';
import { meterListTexts } from '@/features/meter-list/texts';
import { meterSettingsTexts } from '@/features/meter-settings/texts';
import { metersTexts } from '@/features/meters/texts';
import { pricesTexts } from '@/features/prices/texts';
import { phaseHistoryTexts } from '@/features/phase-history/texts';
import { setupTexts } from '@/features/setup/texts';
import { sharingTexts } from '@/features/sharing/texts';
import { statisticsTexts } from '@/features/statistics/texts';
import { tariffsTexts } from '@/features/tariffs/texts';
import { whatIfTexts } from '@/features/what-if/texts';
import { i18n } from '@/lib/i18n';
import { commonTexts } from '@/lib/texts';

const english = {
  common: commonTexts,
  account: accountTexts,
  alerts: alertsTexts,
  auth: authTexts,
  bills: billsTexts,
  commissioning: commissioningTexts,
  corrections: correctionsTexts,
  dashboard: dashboardTexts,
  energy: energyTexts,
  imports: importsTexts,
  health: healthTexts,
  insights: insightsTexts,
  installation: installationTexts,
  keys: keysTexts,
  live: liveTexts,
  meterList: meterListTexts,
  meterSettings: meterSettingsTexts,
  meters: metersTexts,
  prices: pricesTexts,
  phaseHistory: phaseHistoryTexts,
  setup: setupTexts,
  sharing: sharingTexts,
  statistics: statisticsTexts,
  tariffs: tariffsTexts,
  whatIf: whatIfTexts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

for (const [namespace, texts] of Object.entries(english)) {
  i18n.addResourceBundle('en', namespace, texts);
}
