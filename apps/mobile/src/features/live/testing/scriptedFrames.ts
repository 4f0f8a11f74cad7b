import { systemClock, type Clock } from '@smart-meter/core/clock';
import { toFrame, type ChannelValues } from '@smart-meter/core/frame';
import type { FromPhone, ToPhone } from '@smart-meter/core/link/phone-link';
import type { OpenLiveSocket, SocketListener } from '../services/liveSocket';

/** Stands in for the server's live socket: it emits scripted frames on a timer. */
export class ScriptedFrames {
  /** Everything that the app has sent, and when each socket was opened. */
  readonly received: FromPhone[] = [];
  readonly openedAt: number[] = [];
  /** `down` refuses connections; `mute` keeps them open and says nothing. */
  health: 'up' | 'down' | 'mute' = 'up';
  serverAheadMs = 0;

  private listener: SocketListener | null = null;
  private ready = false;
  private readonly streams = new Map<string, () => void>();

  constructor(private readonly clock: Clock = systemClock) {}

  get isOpen() {
    return this.listener !== null;
  }

  readonly open: OpenLiveSocket = (listener) => {
    this.openedAt.push(this.clock.now());
    this.listener = listener;
    this.ready = false;
    this.clock.after(0, () => {
      if (this.listener !== listener) return;
      if (this.health === 'down') this.drop();
      else listener.onOpen();
    });
    return {
      send: (message) => this.answer(message),
      close: () => {
        if (this.listener === listener) this.listener = null;
      },
    };
  };

  emit(message: ToPhone) {
    if (this.ready && this.health === 'up') this.listener?.onMessage(message);
  }

  frame(meterId: string, reading: ChannelValues, ageMs = 0) {
    const arrivedAtMs = this.clock.now() + this.serverAheadMs - ageMs;
    this.emit({ type: 'frame', ...toFrame(meterId, arrivedAtMs, reading), ageMs });
  }

  /** Sends this reading now and every second, until another replaces it or `stop` is called. */
  stream(meterId: string, reading: ChannelValues) {
    this.stop(meterId);
    this.frame(meterId, reading);
    this.streams.set(
      meterId,
      this.clock.every(1000, () => this.frame(meterId, reading)),
    );
  }

  stop(meterId: string) {
    this.streams.get(meterId)?.();
  }

  drop(code = 1006) {
    const { listener } = this;
    this.listener = null;
    listener?.onClose(code);
  }

  private answer(message: FromPhone) {
    this.received.push(message);
    if (message.type === 'ping') return this.emit({ type: 'pong' });
    if (this.ready) return;
    this.ready = true;
    this.emit({ type: 'ready' });
  }
}
