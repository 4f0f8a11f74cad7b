import Sqlite from 'better-sqlite3';
import { createPrivateFile } from './sqlite';

/**
 * Locks a file until the returned function is called or the process ends, however it ends. Undefined
 * if another holds it. Node has no such call, but SQLite takes the system's locks.
 */
export function tryLockFile(file: string, { shared = false } = {}) {
  createPrivateFile(file);
  const sqlite = new Sqlite(file, { timeout: 0 });
  try {
    sqlite.pragma('journal_mode = memory');
    sqlite.exec(shared ? 'begin; select * from sqlite_schema' : 'begin exclusive');
    return () => void sqlite.close();
  } catch (error) {
    sqlite.close();
    if ((error as NodeJS.ErrnoException).code === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}
