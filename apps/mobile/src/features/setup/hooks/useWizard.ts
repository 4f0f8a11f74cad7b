import { createContext, use } from 'react';
import type { SetupWizard } from '../machine/SetupWizard';

export const WizardContext = createContext<SetupWizard | null>(null);

export function useWizard() {
  const wizard = use(WizardContext);
  if (!wizard) throw new Error('useWizard needs a SetupFlow around it');
  return wizard;
}
