import type { PriceSeries, SeriesUpload } from '@smart-meter/core/api/prices';
import { unlessGone } from '@/lib/failure';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';
import { uploadFile, type ChosenFile } from '@/lib/uploads';

export interface SeriesFile {
  name: string;
  file: ChosenFile;
  currency: string;
  /** Of times that the file gives without an offset. */
  timezone: string;
}

export const seriesService = {
  list: async () => (await http.get<PriceSeries[]>(routes.priceSeries)).data,

  upload: ({ name, file, ...params }: SeriesFile, onProgress: (fraction: number) => void) =>
    uploadFile<SeriesUpload>(routes.namedSeries(name), file, { method: 'put', params, onProgress }),

  remove: (name: string) => http.delete(routes.namedSeries(name)).catch(unlessGone),
};
