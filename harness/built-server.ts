import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { answers, freePort, Program } from './program';

export const BUILT_COMMAND =
  process.env.SMART_METER_BIN ?? resolve(import.meta.dirname, '../dist/bin/smart-meter.js');

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

/** Runs the built `smart-meter` command to its end, and returns its standard output. */
export async function runCommand(args: string[], env: NodeJS.ProcessEnv = {}, input = '') {
  const running = promisify(execFile)(process.execPath, [BUILT_COMMAND, ...args], {
    env: { ...process.env, ...env },
  });
  running.child.stdin?.end(input);
  return (await running).stdout.trim();
}

/** Starts the built command, and waits until it prints `readyText`. */
export const startCommand = (args: string[], env: NodeJS.ProcessEnv, readyText: string) =>
  new Program({
    command: process.execPath,
    args: [BUILT_COMMAND, ...args],
    env,
    isReady: (output) => output.includes(readyText),
  }).start();

/** `smart-meter serve` in a process of its own, on a free loopback port and a temporary folder. */
export async function startBuiltServer(settings: NodeJS.ProcessEnv = {}, nodeFlags: string[] = []) {
  const folder = await mkdtemp(join(tmpdir(), 'smart-meter-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    HOST: '127.0.0.1',
    PORT: String(port),
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: '',
    NATS_URL: '',
    PUBLIC_URL: '',
    LOG_LEVEL: 'warn',
    API_CALLS_PER_MINUTE: '100000000',
    ...settings,
  };
  const program = await new Program({
    command: process.execPath,
    args: [...nodeFlags, BUILT_COMMAND, 'serve'],
    env,
    isReady: answers(`${url}/health`),
  }).start();

  return {
    url,
    program,
    env,
    dataDir: env.DATA_DIR,
    get pid() {
      return program.pid;
    },

    async addAccount() {
      const email = `${randomUUID()}@example.com`;
      const password = randomUUID();
      await runCommand(['user', 'add', email], env, password);
      return { email, password, token: await runCommand(['user', 'token', email], env) };
    },

    /** Takes the lines of `meter enroll`. */
    async enroll(lines: object[]) {
      const file = join(folder, 'meters.jsonl');
      await writeFile(file, lines.map((line) => JSON.stringify(line)).join('\n'));
      await runCommand(['meter', 'enroll', file], env);
      return file;
    },

    async stop() {
      await program.stop('SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** User and system time so far of a process and its children, living or ended. Linux only. */
export async function cpuSeconds(pid: number): Promise<number> {
  const stat = await readFile(`/proc/${pid}/stat`, 'utf8');
  const ticks = stat
    .slice(stat.lastIndexOf(')') + 2)
    .split(' ')
    .slice(11, 15);
  let seconds = ticks.reduce((sum, each) => sum + Number(each) / 100, 0);
  const children = await readFile(`/proc/${pid}/task/${pid}/children`, 'utf8');
  for (const child of children.match(/\d+/g) ?? []) {
    seconds += await cpuSeconds(Number(child)).catch(() => 0);
  }
  return seconds;
}

/** Resident memory of a process: now, or with `VmHWM` the most that it has had. Linux only. */
export async function residentMiB(pid: number, field: 'VmRSS' | 'VmHWM' = 'VmRSS') {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return Number(new RegExp(`${field}:\\s*(\\d+)`).exec(status)?.[1]) / 1024;
}
