import type { Socket } from 'node:net';
import type { Clock } from '@smart-meter/core/clock';
import { toFrame } from '@smart-meter/core/frame';
import type { FrameMessage, ToPhone } from '@smart-meter/core/link/phone-link';
import type { WebSocket } from 'ws';
import type { Arrival } from '../bus/topics';
import { MAX_HELD_ALERTS } from './limits';

type Notice = Exclude<ToPhone, FrameMessage>;

/**
 * Writes to a phone. While the phone is not reading, it holds only the newest frame and state of
 * each meter, so memory is bounded by the number of meters and not by time.
 */
export class Outbox {
  private readonly held = new Map<string, Notice | Arrival>();
  private alertCount = 0;

  constructor(
    private readonly ws: WebSocket,
    private readonly socket: Socket,
    private readonly clock: Clock,
    /** Whether the messages of one turn share a write, which pays on a socket for many meters. */
    private readonly coalesces = false,
  ) {
    socket.on('drain', () => this.release());
  }

  get heldCount() {
    return this.held.size;
  }

  send(item: Notice | Arrival) {
    if (this.held.size === 0 && !this.socket.writableNeedDrain) return this.write(item);
    if ('type' in item && item.type === 'removed') this.held.delete(`frame ${item.meterId}`);
    this.held.set(this.slotOf(item), item);
  }

  private slotOf(item: Notice | Arrival) {
    if (!('type' in item)) return `frame ${item.meterId}`;
    if (item.type === 'alert') return `alert ${this.alertCount++ % MAX_HELD_ALERTS}`;
    if (item.type === 'changed') return `changed ${item.meterId} ${item.what}`;
    return 'meterId' in item ? `state ${item.meterId}` : item.type;
  }

  private release() {
    for (const [slot, item] of this.held) {
      if (this.socket.writableNeedDrain) return;
      this.held.delete(slot);
      this.write(item);
    }
  }

  private write(item: Notice | Arrival) {
    if (this.ws.readyState !== this.ws.OPEN) return;
    const { socket } = this;
    if (this.coalesces && !socket.writableCorked) {
      socket.cork();
      setImmediate(() => socket.uncork());
    }
    this.ws.send(JSON.stringify('type' in item ? item : this.frameOf(item)));
    // Early, or a busy turn would look like a phone that is not reading.
    if (socket.writableLength > socket.writableHighWaterMark / 2) socket.uncork();
  }

  private frameOf({ meterId, at, reading }: Arrival): FrameMessage {
    const ageMs = Math.max(0, this.clock.now() - at);
    return { type: 'frame', ageMs, ...toFrame(meterId, at, reading) };
  }
}
