import type { ImportPreview } from '@smart-meter/core/api/imports';
import type { FileEnergy } from './file-energy';
import type { Interview } from './interview';

export interface ReaderTools {
  /** Takes what the file holds, once nothing is in doubt. */
  energy: FileEnergy;
  interview: Interview;
  /** The meter's, for times without an offset. */
  timezone: string;
}

export type Understanding = Pick<ImportPreview, 'format' | 'sample' | 'columns'>;

export type Reader = (bytes: Uint8Array, tools: ReaderTools) => Promise<Understanding>;
