import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Phase } from '@smart-meter/core/meter';

export type TabParams = { Meters: undefined; Alerts: undefined; Account: undefined };

export type StackParams = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Dashboard: { meterId: string };
  Phase: { meterId: string; phase: Phase };
  Statistics: { meterId: string };
  Insights: { meterId: string };
  /**
   * `confirm` asks a new owner to check the prices; `correct` opens the entry of that date; `from`
   * and the exclusive `until` ask for the prices of a past period.
   */
  Tariff: { meterId: string; confirm?: boolean; correct?: string; from?: string; until?: string };
  Bill: { meterId: string };
  BillLines: { meterId: string; from: string };
  WhatIf: { meterId: string };
  OtherPlan: { meterId: string };
  MeterSettings: { meterId: string };
  Sharing: { meterId: string };
  History: { meterId: string };
  Import: { meterId: string };
  Health: { meterId: string };
  Solar: { meterId: string };
  Supply: { meterId: string };
  /** `step` goes straight to the test of the grid clamps, or of the solar ones. */
  Commissioning: { meterId: string; step?: 'clamps' | 'solar' };
  CommissioningRecord: { meterId: string };
  InstallerSettings: { meterId: string };
  /** With `meterId`, gives that meter a new Wi-Fi network, or resumes its unfinished setup. */
  Setup: { meterId?: string; resume?: boolean } | undefined;
};

export type PageProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParams {}
  }
}
