import { base64 } from '@scure/base';
import { SECOND_MS } from '@smart-meter/core/clock';
import { INFO_UUID, RPC_UUID, SERVICE_UUID, type GattLink } from '@smart-meter/provisioning/gatt';
import { BleError, BleErrorCode, type BleManager } from 'react-native-ble-plx';
import { BluetoothFailure } from './port';

/** About one connect in twenty fails on Android with GATT 133, and the next one works. */
const RETRIES = 3;
// iOS ignores the MTU and picks its own. Writes with response carry 512 bytes at any MTU.
const CONNECT_OPTIONS = { timeout: 6 * SECOND_MS, requestMTU: 512 };

export const failureOf = (error: unknown) =>
  new BluetoothFailure(error instanceof BleError ? error.errorCode : BleErrorCode.UnknownError);

/** Also ends a connection that is still being made. It fails, harmlessly, when there is none. */
export const disconnect = (manager: BleManager, id: string) =>
  manager.cancelDeviceConnection(id).catch(() => undefined);

export async function openGattLink(manager: BleManager, id: string, signal: AbortSignal) {
  for (let retry = 0; !signal.aborted; retry++) {
    try {
      await manager.connectToDevice(id, CONNECT_OPTIONS);
      if (signal.aborted) break;
      await manager.discoverAllServicesAndCharacteristicsForDevice(id);
      return gattLink(manager, id);
    } catch (error) {
      await disconnect(manager, id);
      if (retry === RETRIES) throw failureOf(error);
    }
  }
  throw new BluetoothFailure(BleErrorCode.OperationCancelled);
}

function gattLink(manager: BleManager, id: string): GattLink {
  const read = async (characteristic: string) => {
    const { value } = await manager.readCharacteristicForDevice(id, SERVICE_UUID, characteristic);
    return base64.decode(value ?? '');
  };
  const rethrow = (error: unknown) => Promise.reject(failureOf(error));
  return {
    readInfo: () => read(INFO_UUID).catch(rethrow),
    exchange: (request) =>
      manager
        .writeCharacteristicWithResponseForDevice(
          id,
          SERVICE_UUID,
          RPC_UUID,
          base64.encode(request),
        )
        .then(() => read(RPC_UUID))
        .catch(rethrow),
  };
}
