import * as Network from 'expo-network';

import type { Connectivity } from '@/types/services/places';

/** An unknown state counts as online, so that the search is still attempted. */
function isOnlineState({ isConnected }: Network.NetworkState): boolean {
  return isConnected !== false;
}

export const connectivity: Connectivity = {
  isOnline: async () => isOnlineState(await Network.getNetworkStateAsync()),

  addListener(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
