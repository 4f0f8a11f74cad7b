import { setImmediate as nextTurn } from 'node:timers/promises';
import { FileError } from './file-error';

const HEAD_BYTES = 64 * 1024;
const PIECE_BYTES = 16 * 1024;

/** The start of a file, from which its kind and layout are told. */
export function headOf(bytes: Uint8Array) {
  const head = new TextDecoder().decode(bytes.subarray(0, HEAD_BYTES));
  if (!head.includes('\0')) return head;
  throw new FileError('this is not UTF-8 text. Unpack an archive; save a spreadsheet as CSV UTF-8');
}

/** A file's text in pieces, between which the process does its other work. */
export async function* textPieces(bytes: Uint8Array) {
  const decoder = new TextDecoder();
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    await nextTurn();
    yield decoder.decode(bytes.subarray(start, start + PIECE_BYTES), { stream: true });
  }
}
