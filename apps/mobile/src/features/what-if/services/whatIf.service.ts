import type { TariffInput } from '@smart-meter/core/api/tariffs';
import type { WhatIf, WhatIfInput } from '@smart-meter/core/api/what-if';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export type Change = Omit<WhatIfInput, 'tariff'> & { tariff?: TariffInput };

export const whatIfService = {
  try: async (meterId: string, change: Change) =>
    (await http.ask<WhatIf>(routes.whatIf(meterId), change)).data,
};
