import type { Bill, BillsQuery, PaperBill, PaperBillInput } from '@smart-meter/core/api/bills';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const billsService = {
  list: async (meterId: string, params: BillsQuery) =>
    (await http.get<Bill[]>(routes.bills(meterId), { params })).data,

  papers: async (meterId: string, params: BillsQuery) =>
    (await http.get<PaperBill[]>(routes.paperBills(meterId), { params })).data,

  savePaper: async (meterId: string, paper: PaperBillInput) =>
    (await http.put<PaperBill>(routes.paperBills(meterId), paper)).data,

  removePaper: (meterId: string, from: string) => http.delete(routes.paperBill(meterId, from)),
};
