import { MINUTE_MS } from '@smart-meter/core/clock';

function download(fileName: string, content: BlobPart, type: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

export const shareCsv = async (fileName: string, content: Uint8Array<ArrayBuffer>) =>
  download(fileName, content, 'text/csv');

/** A browser gives the page itself, and can print it to a PDF. */
export const sharePage = async (name: string, html: string) =>
  download(`${name}.html`, html, 'text/html');

/** A download belongs to the browser, and the app keeps no copy. */
export function eraseSharedFiles() {}
