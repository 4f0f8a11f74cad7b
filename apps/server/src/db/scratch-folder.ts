import { rmSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { tryLockFile } from './file-lock';

const PREFIX = 'smart-meter-unfinished-';
/** Version 0.2.0 hid its folders behind a dot. */
const SCRATCH_NAME = /^(smart-meter-unfinished|\.smart-meter)-[A-Za-z0-9]{6}$/;
const WHOLLY = { recursive: true, force: true };

const lockFolder = (folder: string) => tryLockFile(join(folder, 'lock'));

/**
 * Work in progress stays beside its destination, so that one rename puts it there whole. It holds
 * keys, so what a killed process leaves is in plain sight, and the next run removes it.
 */
export async function inScratchFolder<Result>(
  parent: string,
  use: (folder: string) => Promise<Result>,
) {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const names = (await readdir(parent)).filter((name) => SCRATCH_NAME.test(name));
  await Promise.allSettled(names.map((name) => removeIfAbandoned(join(parent, name))));

  const folder = await mkdtemp(join(parent, PREFIX));
  const unlock = lockFolder(folder);
  const remove = () => {
    unlock?.();
    rmSync(folder, WHOLLY);
    process.off('exit', remove);
  };
  process.on('exit', remove);
  return use(folder).finally(remove);
}

async function removeIfAbandoned(folder: string) {
  const unlock = lockFolder(folder);
  unlock?.();
  if (unlock) await rm(folder, WHOLLY);
}
