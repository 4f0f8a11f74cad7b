import { readFile, stat } from 'node:fs/promises';

/** About 250,000 meters. One file is one transaction, which on SQLite makes the server wait. */
const MAX_FILE_BYTES = 64 * 1024 * 1024;

/** The value of each line of a JSON Lines file, with `undefined` for a blank one. */
export async function readEnrollFile(file: string): Promise<unknown[]> {
  const found = await stat(file);
  if (found.isDirectory()) throw new Error(`${file} is a folder; name the enroll file in it`);
  if (found.size > MAX_FILE_BYTES) {
    throw new Error(`${file} is over ${MAX_FILE_BYTES / 2 ** 20} MiB; split it into several files`);
  }
  const text = new TextDecoder().decode(await readFile(file));
  if (text.includes('\0')) throw new Error(`${file} is not UTF-8 text; save it as UTF-8`);
  if (!text.trim()) throw new Error(`${file} lists no meters`);

  return text.split(/\r\n?|\n/).map((line, index) => {
    try {
      return line.trim() ? (JSON.parse(line) as unknown) : undefined;
    } catch {
      // The parser's own message would quote the line, and with it the keys.
      const cause = 'expected one whole JSON object, with no list around it and no comma after it';
      throw new Error(`line ${index + 1}: ${cause}. Nothing was enrolled.`);
    }
  });
}
