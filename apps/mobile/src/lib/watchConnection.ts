import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SECOND_MS } from '@smart-meter/core/clock';
import { isOffline, useConnectionStore } from '@/stores/connectionStore';
import { queryClient } from './queryClient';
import { routes } from './routes';
import { revokeEndedToken } from './tokens';
import { transport } from './transport';

const PROBE_INTERVAL_MS = 5 * SECOND_MS;

/** The transport reports the outcome to the connection store. */
export const probeServer = () => void transport.get(routes.health).catch(() => undefined);

function probeLostServer() {
  const { hasNetwork, serverReachable } = useConnectionStore.getState();
  if (hasNetwork && !serverReachable && AppState.currentState !== 'background') probeServer();
}

/** iOS tells a suspended app of no change, and NetInfo then keeps its last word. An answer is proof. */
function recheckNetwork() {
  if (useConnectionStore.getState().hasNetwork) return;
  transport.get(routes.health).then(
    () => useConnectionStore.setState({ hasNetwork: true }),
    () => undefined,
  );
}

/** Follows the network and the foreground, and refreshes what is on screen when they return. */
export function watchConnection() {
  // By default NetInfo polls a third party's server; ours is the one that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    useConnectionStore.setState({ hasNetwork: isConnected !== false });
    probeLostServer();
  });
  const stopStore = useConnectionStore.subscribe((now, before) => {
    if (isOffline(before) && !isOffline(now)) {
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      void revokeEndedToken();
    }
  });
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') recheckNetwork();
  });
  const probe = setInterval(probeLostServer, PROBE_INTERVAL_MS);

  return () => {
    stopNetwork();
    stopStore();
    foreground.remove();
    clearInterval(probe);
  };
}
