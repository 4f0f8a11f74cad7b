// What the command line and the benchmarks use of the server. Only `settings` is offered apart,
// so that `--help` need not load all this.
export { setPassword } from './accounts/password-change';
export { passwordMatches } from './accounts/passwords';
export { issueAccessToken, startSession } from './accounts/sessions';
export { confirmUser, createUser, findUserByEmail } from './accounts/users';
export { markingChanges } from './background/other-writers';
export type { ServerContext } from './context';
export { backUp, moveToPostgres, restore } from './db/backup';
export { batchesOf } from './db/database';
export { sqliteFileIn } from './db/sqlite';
export { rollUpClosedMonths } from './energy/closed-months';
export { describeSerial, listEnrolled, listUsers } from './fleet/support-lists';
export { createLogWriter } from './history/log-writer';
export { applyImport, removeImport, startImport } from './imports/imports';
export { enrollMeters } from './meters/enroll';
export { readEnrollFile } from './meters/enroll-file';
export { changeMeter, presentMeters } from './meters/meter-store';
export { releaseMeter } from './meters/ownership';
export { knownTimezoneSchema } from './meters/timezone';
export { closeContext, openContext } from './open-context';
export { loadSeries, MAX_SERIES_BYTES, parseSeriesOptions } from './prices/load-series';
export { listSeries, removeSeries } from './prices/series-store';
export { deleteUser } from './retention/account-deletion';
export { type RunningServer, type ServerOptions, startServer } from './server';
