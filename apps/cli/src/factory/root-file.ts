import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { createFactoryRoot, factoryRootFrom } from '@smart-meter/provisioning/identity';
import { decodeJson } from '@smart-meter/provisioning/messages';
import * as z from 'zod';

const keySchema = z.hex().length(64).toLowerCase();
const rootSchema = z.object({ privateKey: keySchema, publicKey: keySchema });

/** Returns the public key. Never overwrites: the meters that a root has signed depend on it. */
export async function writeNewRoot(file: string) {
  const root = createFactoryRoot(randomBytes);
  await writeFile(file, `${JSON.stringify(root, null, 2)}\n`, { flag: 'wx', mode: 0o600 }).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'EEXIST' ? new Error(`${file} exists, and was left as it is`) : error;
    },
  );
  return root.publicKey;
}

export async function readRoot(file: string) {
  // Through TextDecoder, which drops the byte order mark that some editors add.
  const text = new TextDecoder().decode(await readFile(file));
  const root = rootSchema.safeParse(decodeJson(Buffer.from(text))).data;
  if (!root) throw new Error(`${file} is not a root made by "smart-meter factory root"`);
  if (factoryRootFrom(Buffer.from(root.privateKey, 'hex')).publicKey !== root.publicKey) {
    throw new Error(`${file} is damaged: its two keys do not belong together`);
  }
  return root;
}
