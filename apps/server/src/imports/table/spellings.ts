import type { DecimalMark } from '@smart-meter/tables/number-cell';
import type { Table } from '@smart-meter/tables/read-table';
import type { Interview } from '../interview';
import type { Series } from './series';

const isoDate = (wallMs: number) => new Date(wallMs).toISOString().slice(0, 10);

export function dateOrderOf({ time, end }: Table, interview: Interview) {
  const { doubt } = time;
  if (!doubt) return time.order;
  if (end?.order) return end.order;
  return interview.ask('date_order', doubt.cell, [
    { value: 'day_first', means: isoDate(doubt.dayFirstMs) },
    { value: 'month_first', means: isoDate(doubt.monthFirstMs) },
  ]);
}

export function decimalMarkOf(table: Table, used: Series[], interview: Interview) {
  const doubted = used.find(({ column }) => column.doubt && !column.mark);
  const cell = doubted?.column.doubt?.cell;
  if (table.decimalMark || !cell) return table.decimalMark;

  const [own, other]: DecimalMark[] = cell.includes(',') ? [',', '.'] : ['.', ','];
  // Where commas part the cells, dots do not group digits. Only whole Wh leave a doubt.
  if (table.delimiter === ',' && own === '.' && !doubted.unit?.startsWith('W')) return own;
  const answer = interview.ask('decimal_mark', cell, ['decimals', 'thousands']);
  return answer && (answer === 'decimals' ? own : other);
}
