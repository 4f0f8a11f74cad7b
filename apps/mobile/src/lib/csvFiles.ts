import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

/** Opens the share sheet. The file stays until sign-out, as the receiving app may read it later. */
export async function shareCsv(fileName: string, content: Uint8Array<ArrayBuffer>) {
  const file = new File(exportsFolder(), fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function eraseSharedCsvs() {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}
