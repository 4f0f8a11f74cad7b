import { MINUTE_MS } from '@smart-meter/core/clock';

export async function shareCsv(fileName: string, content: Uint8Array<ArrayBuffer>) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

/** A download belongs to the browser, and the app keeps no copy. */
export function eraseSharedCsvs() {}
