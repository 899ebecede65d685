import type { NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../services';

import NetInfo from '@react-native-community/netinfo';

/** `isConnected` is null while the state is unknown. */
function isPossiblyConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(): Network {
  // By default, NetInfo polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` would return the state of the last event, which is stale when an event was lost.
    isConnected: async () => isPossiblyConnected(await NetInfo.refresh()),

    subscribe(listener) {
      // NetInfo also calls back after each `refresh` and each change of signal strength.
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        const isConnected = isPossiblyConnected(state);
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}
