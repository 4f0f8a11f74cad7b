const MAX_QUOTED = 40;

/** A file that cannot be read. The message is for whoever made the file, and names the cause. */
export class FileError extends Error {
  static at(line: number | undefined, message: string) {
    return new FileError(`line ${line}: ${message}`);
  }
}

export const quoted = (cell: string) =>
  `"${cell.length > MAX_QUOTED ? `${cell.slice(0, MAX_QUOTED)}…` : cell}"`;
