export const PROTOCOL_VERSION = 1;

export const SERVICE_UUID = '7d3e0001-5c1b-4f6a-9b82-6e1d0a4c57e3';
/** Read: the protocol version in one byte, then the certificate. */
export const INFO_UUID = '7d3e0002-5c1b-4f6a-9b82-6e1d0a4c57e3';
/** Write a request with response, then read its reply. */
export const RPC_UUID = '7d3e0003-5c1b-4f6a-9b82-6e1d0a4c57e3';

export const MAX_MESSAGE_BYTES = 480;

/** An open connection to a meter, as the phone sees it. Only ciphertext passes through it. */
export interface GattLink {
  readInfo(): Promise<Uint8Array>;
  /** Writes to `rpc`, then reads it. */
  exchange(request: Uint8Array): Promise<Uint8Array>;
}
