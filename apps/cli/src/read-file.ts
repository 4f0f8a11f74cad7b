import { readFile, stat } from 'node:fs/promises';

/** A file's text must not steer the terminal. */
export const printable = (text: string) => text.replace(/[^\P{Cc}\n]/gu, '?');

export async function bytesOf(path: string, maxBytes: number) {
  const found = await stat(path);
  if (found.isDirectory()) throw new Error(`${path} is a folder`);
  if (found.size > maxBytes)
    throw new Error(`${path} is larger than ${maxBytes / 1e6} MB. Split it`);
  return readFile(path);
}
