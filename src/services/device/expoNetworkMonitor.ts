import * as Network from 'expo-network';

import type { NetworkMonitor } from '../NetworkMonitor';

export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // `isConnected` is undefined while unknown, which must not disable anything.
    const emitState = ({ isConnected }: Network.NetworkState): void =>
      listener(isConnected !== false);

    Network.getNetworkStateAsync().then(emitState, () => emitState({}));
    const subscription = Network.addNetworkStateListener(emitState);
    return () => subscription.remove();
  },
};
