import { exportFileName, type Granularity } from '@smart-meter/core/api/energy';
import type { Meter } from '@smart-meter/core/api/meters';
import { shareCsv } from '@/lib/sharedFiles';
import { toApiRange, type DateSpan } from '@/lib/dates';
import { useWrite } from '@/shared/hooks/useWrite';
import { energyService } from '../services/energy.service';

const NEWLINE = 0x0a;

/** Answers false, and shares nothing, when the file would hold only its header. */
export function useCsvExport(meter: Meter) {
  return useWrite({
    mutationFn: async ({ span, granularity }: { span: DateSpan; granularity: Granularity }) => {
      const content = await energyService.csv(meter.id, { granularity, ...toApiRange(span) });
      if (content.indexOf(NEWLINE) === content.length - 1) return false;
      await shareCsv(exportFileName(meter.serial, [span.first, span.last], granularity), content);
      return true;
    },
  });
}
