import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 20_000, interval: 5 });

/** A client socket that records what it receives. */
export class TestSocket {
  /** Everything so far, in order. */
  readonly received: any[] = [];
  readonly closed: Promise<{ code: number; reason: string }>;
  private readonly taken = new Set<unknown>();

  constructor(readonly ws: WebSocket) {
    ws.on('message', (data) => this.received.push(JSON.parse(data.toString())));
    ws.on('error', () => {});
    this.closed = new Promise((resolve) =>
      ws.on('close', (code, reason) => resolve({ code, reason: reason.toString() })),
    );
    onTestFinished(() => ws.terminate());
  }

  /** Rejects with `Unexpected server response: <status>` when the upgrade is refused. */
  static async open(url: string, headers: Record<string, string> = {}) {
    const socket = new TestSocket(new WebSocket(url, { headers }));
    await once(socket.ws, 'open');
    return socket;
  }

  get isOpen() {
    return this.ws.readyState === WebSocket.OPEN;
  }

  send(message: unknown) {
    this.ws.send(typeof message === 'string' ? message : JSON.stringify(message));
  }

  all(type: string) {
    return this.received.filter((message) => message.type === type);
  }

  /** The oldest message of this type that has not been taken yet. */
  next(type: string) {
    return eventually(() => {
      const message = this.all(type).find((candidate) => !this.taken.has(candidate));
      if (!message) throw new Error(`no ${type} among ${JSON.stringify(this.received.slice(-5))}`);
      this.taken.add(message);
      return message;
    });
  }

  /** Resolves once the server has read all that was sent, and we have read its direct answers. */
  async roundTrip() {
    this.ws.ping();
    await Promise.race([once(this.ws, 'pong'), this.closed]);
  }

  async close() {
    this.ws.close();
    await this.closed;
  }
}
