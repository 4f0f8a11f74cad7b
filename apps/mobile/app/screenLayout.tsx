import type { ReactElement } from 'react';
import type { Permission } from '@smart-meter/core/roles';
import { MeterGate } from '@/features/sharing/components/MeterGate';
import type { StackParams } from '@/lib/navigation';
import { coveredScreens } from './coveredScreens';

/** A meter's other screens are open to every role. */
const NEEDS: Partial<Record<keyof StackParams, Permission>> = {
  Tariff: 'viewMoney',
  Bill: 'viewMoney',
  BillLines: 'viewMoney',
  WhatIf: 'viewMoney',
  OtherPlan: 'viewMoney',
  InstallerSettings: 'install',
  Commissioning: 'install',
  Import: 'manage',
};

interface Screen {
  route: { name: keyof StackParams; params?: object };
  children: ReactElement;
}

export function screenLayout({ route: { name, params }, children }: Screen) {
  // The wizard has its own words for a meter that is lost halfway.
  const meterId = name !== 'Setup' && params && 'meterId' in params && String(params.meterId);
  const screen = meterId ? (
    <MeterGate meterId={meterId} needs={NEEDS[name] ?? 'view'}>
      {children}
    </MeterGate>
  ) : (
    children
  );
  return coveredScreens.screenLayout?.({ children: screen }) ?? screen;
}
