import { createInterface } from 'node:readline';

/** The first line of standard input. At a terminal, it is asked for and not echoed. */
export async function readPassword(prompt: string) {
  const terminal = process.stdin.isTTY;
  // With no output stream, readline takes the keys without showing them.
  const lines = createInterface({ input: process.stdin, terminal });
  if (terminal) process.stderr.write(prompt);
  try {
    // Windows tools put a byte order mark first, which nobody could type at sign-in.
    for await (const line of lines) return line.replace(/^\uFEFF/, '');
  } finally {
    lines.close();
    if (terminal) process.stderr.write('\n');
  }
  throw new Error('expected the password on standard input');
}
