import type { Bill, BillsQuery, PaperBill, PaperBillInput } from '@smart-meter/core/api/bills';
import { unlessGone } from '@/lib/failure';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const billsService = {
  list: async (meterId: string, params: BillsQuery) =>
    (await http.get<Bill[]>(routes.bills(meterId), { params })).data,

  papers: async (meterId: string, params: BillsQuery) =>
    (await http.get<PaperBill[]>(routes.paperBills(meterId), { params })).data,

  /** `wasFrom` is the first day of the entry that was edited, which must not stay behind. */
  async savePaper(meterId: string, paper: PaperBillInput, wasFrom = paper.from) {
    const { data } = await http.put<PaperBill>(routes.paperBills(meterId), paper);
    if (wasFrom !== paper.from) await billsService.removePaper(meterId, wasFrom);
    return data;
  },

  removePaper: (meterId: string, from: string) =>
    http.delete(routes.paperBill(meterId, from)).catch(unlessGone),
};
