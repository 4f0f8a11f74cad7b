import { WebSocket } from 'ws';
import type { ToMeter } from '@smart-meter/core/link/meter-link';
import { MAX_MESSAGE_BYTES } from './limits';

const MESSAGE_TOO_BIG = 1009;

const TOO_LARGE = JSON.stringify({
  type: 'error',
  code: 'too_large',
  message: `a message may be at most ${MAX_MESSAGE_BYTES} bytes`,
} satisfies ToMeter);

/** ws closes on an oversized message before it tells anyone, so the reason is sent from here. */
export class MeterSocket extends WebSocket {
  override close(code?: number, reason?: string | Buffer) {
    if (code === MESSAGE_TOO_BIG && this.readyState === this.OPEN) this.send(TOO_LARGE);
    super.close(code, reason);
  }
}
