import { BluetoothFailure, type Bluetooth, type BluetoothState } from './port';

/** Bluetooth for the web build: the simulator's virtual radio, one socket per activity. */
export function virtualRadioBluetooth(radioUrl: () => string): Bluetooth {
  let hasAsked = false;

  function open(path: string, signal?: AbortSignal) {
    const socket = new WebSocket(radioUrl() + path);
    socket.binaryType = 'arraybuffer';
    signal?.addEventListener('abort', () => socket.close());
    return socket;
  }

  async function ask(path: string) {
    const socket = open(path);
    return nextMessage<BluetoothState>(socket).finally(() => socket.close());
  }

  return {
    async state() {
      const state = await ask('/bluetooth').catch(() => 'unsupported' as const);
      return state === 'ready' && !hasAsked ? 'unasked' : state;
    },
    async requestAccess() {
      hasAsked = true;
    },
    async openSettings() {
      hasAsked = true;
      await ask('/settings');
    },
    scan(signal, onSeen, onFailure) {
      const socket = open('/scan', signal);
      socket.onmessage = ({ data }) => onSeen(JSON.parse(data));
      socket.onclose = onFailure;
    },
    async connect(id, signal) {
      const socket = open(`/meters/${id}`, signal);
      const info = new Uint8Array(await nextMessage<ArrayBuffer>(socket));
      return {
        readInfo: async () => info,
        async exchange(request) {
          if (socket.readyState !== WebSocket.OPEN) throw new BluetoothFailure();
          socket.send(request.slice());
          return new Uint8Array(await nextMessage<ArrayBuffer>(socket));
        },
      };
    },
  };
}

const nextMessage = <Data>(socket: WebSocket) =>
  new Promise<Data>((resolve, reject) => {
    socket.onmessage = ({ data }) => resolve(data);
    socket.onclose = ({ code }) => reject(new BluetoothFailure(code));
  });
