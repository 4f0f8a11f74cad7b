import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** False from a call that got no answer until the next that gets one. */
  serverReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  serverReachable: true,
}));

export const isOffline = (state: ConnectionState) => !state.hasNetwork || !state.serverReachable;

export const useIsOffline = () => useConnectionStore(isOffline);

export function reportServerReachable(serverReachable: boolean) {
  if (useConnectionStore.getState().serverReachable !== serverReachable) {
    useConnectionStore.setState({ serverReachable });
  }
}
