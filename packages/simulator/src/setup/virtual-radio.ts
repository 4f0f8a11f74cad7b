import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { MAX_MESSAGE_BYTES } from '@smart-meter/provisioning/gatt';
import { WebSocketServer, type WebSocket } from 'ws';
import type { SetupMode } from './setup-mode';

const ADVERTISING_INTERVAL_MS = 250;

/** What the pretended phone says about its Bluetooth. */
export type PhoneBluetooth = 'ready' | 'denied' | 'off' | 'unsupported' | 'location_off';

export interface VirtualRadio {
  url: string;
  /** The meters in range. Add and delete freely. */
  meters: Set<SetupMode>;
  bluetooth: PhoneBluetooth;
  /** Stops the radio and the setup mode of its meters. */
  close(): Promise<void>;
}

/**
 * Stands in for the air between the web build and simulated meters, on loopback only.
 *
 *     /bluetooth        sends the phone's Bluetooth state
 *     /settings         a visit to the phone's settings, which puts that state right
 *     /scan             sends each advertisement, as JSON
 *     /meters/SERIAL    a connection: sends `info`, then answers each write to `rpc`
 */
export async function startVirtualRadio({
  port = 0,
  meters = [],
}: { port?: number; meters?: Iterable<SetupMode> } = {}): Promise<VirtualRadio> {
  const server = new WebSocketServer({ host: '127.0.0.1', port, maxPayload: MAX_MESSAGE_BYTES });
  await once(server, 'listening');

  const radio: VirtualRadio = {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    meters: new Set(meters),
    bluetooth: 'ready',
    async close() {
      for (const meter of radio.meters) meter.stop();
      for (const socket of server.clients) socket.terminate();
      await new Promise((closed) => server.close(closed));
    },
  };

  server.on('connection', (socket, { url }) => {
    socket.on('error', () => socket.terminate());
    if (url === '/settings') radio.bluetooth = 'ready';
    if (url === '/settings' || url === '/bluetooth') return socket.send(radio.bluetooth);
    if (radio.bluetooth !== 'ready') return socket.close();
    if (url === '/scan') return advertise(socket, radio.meters);
    connect(
      socket,
      [...radio.meters].find(({ serial }) => url === `/meters/${serial}`),
    );
  });
  return radio;
}

function advertise(socket: WebSocket, meters: Set<SetupMode>) {
  const send = () => {
    for (const { isAdvertising, serial, rssi } of meters) {
      if (isAdvertising) socket.send(JSON.stringify({ id: serial, serial, rssi }));
    }
  };
  const timer = setInterval(send, ADVERTISING_INTERVAL_MS);
  socket.on('close', () => clearInterval(timer));
  send();
}

function connect(socket: WebSocket, meter: SetupMode | undefined) {
  const connection = meter?.connect(() => socket.close());
  if (!connection) return socket.close();
  socket.on('close', connection.close);
  socket.on('message', (request: Buffer) =>
    socket.send(connection.answer(new Uint8Array(request))),
  );
  socket.send(connection.info);
}
