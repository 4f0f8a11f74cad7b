import type { HolidayPlaces, Holidays, HolidaysQuery } from '@smart-meter/core/api/prices';
import type { Tariff, TariffInput, TariffPreview, UrdbImport } from '@smart-meter/core/api/tariffs';
import { unlessGone } from '@/lib/failure';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';
import { uploadFile, type ChosenFile } from '@/lib/uploads';

export const tariffService = {
  history: async (meterId: string) => (await http.get<Tariff[]>(routes.tariffs(meterId))).data,

  preview: async (meterId: string, input: TariffInput) =>
    (await http.ask<TariffPreview>(routes.tariffPreview(meterId), input)).data,

  save: (meterId: string, input: TariffInput) => http.put(routes.tariff(meterId), input),

  confirm: (meterId: string) => http.post(routes.tariffConfirm(meterId)),

  remove: (meterId: string, effectiveFrom: string) =>
    http.delete(routes.datedTariff(meterId, effectiveFrom)).catch(unlessGone),

  readRateFile: (file: ChosenFile) =>
    uploadFile<UrdbImport>(routes.fromUrdb, file, { contentType: 'application/json' }),

  holidayPlaces: async () => (await http.get<HolidayPlaces>(routes.holidayPlaces)).data,

  holidays: async (params: HolidaysQuery) =>
    (await http.get<Holidays>(routes.holidays, { params })).data,
};
