import type {
  Buckets,
  BucketsQuery,
  ExportQuery,
  Summary,
  SummaryQuery,
} from '@smart-meter/core/api/energy';
import type { Insights } from '@smart-meter/core/api/insights';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const energyService = {
  buckets: async (meterId: string, params: BucketsQuery) =>
    (await http.get<Buckets>(routes.buckets(meterId), { params })).data,

  summary: async (meterId: string, params: SummaryQuery) =>
    (await http.get<Summary>(routes.summary(meterId), { params })).data,

  typicalDay: async (meterId: string) =>
    (await http.get<Insights>(routes.insights(meterId))).data.typicalDay,

  // As bytes, because decoding would drop the byte-order mark that tells Excel the encoding.
  csv: async (meterId: string, params: ExportQuery) => {
    const options = { params, responseType: 'arraybuffer', timeout: 120_000 } as const;
    return new Uint8Array((await http.get<ArrayBuffer>(routes.exportCsv(meterId), options)).data);
  },
};
