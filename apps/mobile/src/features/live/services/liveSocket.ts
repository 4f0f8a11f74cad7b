import type { FromPhone, ToPhone } from '@smart-meter/core/link/phone-link';
import { liveUrl } from '@/lib/buildConfig';

export interface SocketListener {
  onOpen(): void;
  onMessage(message: ToPhone): void;
  onClose(code: number): void;
}

export interface LiveSocket {
  send(message: FromPhone): void;
  /** The listener hears nothing after this, not even the close. */
  close(): void;
}

export type OpenLiveSocket = (listener: SocketListener) => LiveSocket;

/** Phones and browsers have the same WebSocket, so one adapter serves both. */
export const openLiveSocket: OpenLiveSocket = (listener) => {
  const socket = new WebSocket(liveUrl());
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => listener.onMessage(JSON.parse(data) as ToPhone);
  socket.onclose = ({ code }) => listener.onClose(code);
  return {
    send: (message) => socket.send(JSON.stringify(message)),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};
