import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 60_000;
const KEPT_OUTPUT_CHARS = 20_000;

const children = new Set<ChildProcess>();
process.on('exit', () => children.forEach((child) => child.kill('SIGKILL')));

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export const answers = (url: string) => () =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

export interface Launch extends Pick<SpawnOptions, 'env' | 'uid' | 'gid' | 'cwd'> {
  command: string;
  args: string[];
  isReady(output: string): boolean | Promise<boolean>;
}

/** A child process that can be stopped and started again, and that never outlives this one. */
export class Program {
  /** The end of what it has printed. */
  output = '';
  private child?: ChildProcess;
  private closed: Promise<unknown> = Promise.resolve();

  constructor(private readonly launch: Launch) {}

  get pid() {
    if (this.child?.pid === undefined) throw new Error(`${this.launch.command} is not running`);
    return this.child.pid;
  }

  get isRunning() {
    return this.child !== undefined;
  }

  async start() {
    const { command, args, env, isReady, ...options } = this.launch;
    const child = spawn(command, args, { ...options, env: { ...process.env, ...env } });
    this.child = child;
    this.output = '';
    const keep = (text: unknown) => (this.output = (this.output + text).slice(-KEPT_OUTPUT_CHARS));
    child.stdout.on('data', keep);
    child.stderr.on('data', keep);
    child.on('error', (error) => keep(`${error.message} (is it installed?)`));

    children.add(child);
    this.closed = new Promise((resolve) => child.on('close', resolve)).finally(() => {
      children.delete(child);
      this.child = undefined;
    });

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (this.isRunning && Date.now() < deadline) {
      if (await isReady(this.output)) return this;
      await sleep(20);
    }
    await this.stop('SIGKILL');
    throw new Error(`${command} did not start: ${this.output}`);
  }

  /** Resolves with the exit code, or null if the signal ended it. */
  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.child?.kill(signal);
    return this.closed;
  }
}
