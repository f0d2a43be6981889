import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

function hasInternet({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export const deviceNetwork: Network = {
  isOnline: async () => hasInternet(await getNetworkStateAsync()),
  subscribe: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(hasInternet(state)));
    return () => subscription.remove();
  },
};
