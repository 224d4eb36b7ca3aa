import type { NetworkState } from 'expo-network';

type Listener = (state: NetworkState) => void;

const listeners = new Set<Listener>();
let networkState: NetworkState = {};

export async function getNetworkStateAsync(): Promise<NetworkState> {
  return networkState;
}

export function addNetworkStateListener(listener: Listener): { remove: () => void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setNetworkState(isOnline: boolean): void {
  networkState = { isConnected: isOnline, isInternetReachable: isOnline };
}

export function emitNetworkEvent(): void {
  listeners.forEach(listener => listener(networkState));
}
