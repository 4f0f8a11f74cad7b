import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

/** The file stays until sign-out, as the receiving app may read it later. */
function keep(fileName: string, content: Uint8Array) {
  const file = new File(exportsFolder(), fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  return file;
}

/** A4, in points. The margins are for iOS, which does not read the page's own. */
const PAPER = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** Opens the share sheet with the page as a PDF. `name` has no extension. */
export async function sharePage(name: string, html: string) {
  const printed = new File((await printToFileAsync({ html, ...PAPER })).uri);
  const file = keep(`${name}.pdf`, await printed.bytes());
  printed.delete();
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function shareCsv(fileName: string, content: Uint8Array<ArrayBuffer>) {
  const file = keep(fileName, content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function eraseSharedFiles() {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}
