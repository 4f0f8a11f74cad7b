import type { ImportAnswers } from '@smart-meter/core/api/imports';
import { FileError } from '@smart-meter/tables/file-error';
import { headOf } from '@smart-meter/tables/text-pieces';
import { FileEnergy } from './file-energy';
import { isXml, readGreenButton } from './green-button';
import { Interview } from './interview';
import { isNem12, readNem12 } from './nem12';
import { readEnergyTable } from './table/energy-table';

function readerFor(head: string) {
  if (head.trim() === '') throw new FileError('the file is empty');
  if (/^100,NEM13,/im.test(head)) {
    throw new FileError('NEM13 has no intervals. Ask your retailer for the detailed file, NEM12');
  }
  if (isXml(head)) return readGreenButton;
  return isNem12(head) ? readNem12 : readEnergyTable;
}

/** What a file holds. It has no `layer` while a question is open. */
export async function readFile(
  bytes: Uint8Array,
  answers: ImportAnswers,
  { timezone, now }: { timezone: string; now: number },
) {
  const energy = new FileEnergy(now);
  const interview = new Interview(answers);
  const understanding = await readerFor(headOf(bytes))(bytes, { energy, interview, timezone });
  const layer = interview.open.length > 0 ? undefined : await energy.toLayer(interview);
  return { ...understanding, layer, questions: interview.open };
}
