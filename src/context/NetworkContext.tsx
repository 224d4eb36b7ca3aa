import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

const NetworkContext = createContext(true);

interface Props {
  children: ReactNode;
}

/** Tracks connectivity with a single subscription. An unknown state counts as online. */
export function NetworkProvider({ children }: Props) {
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    const applyState = ({ isConnected, isInternetReachable }: NetworkState) =>
      setIsOnline(isConnected !== false && isInternetReachable !== false);
    const readState = () => getNetworkStateAsync().then(applyState, () => applyState({}));

    void readState();
    const networkSubscription = addNetworkStateListener(applyState);
    // Android can drop network events while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') void readState();
    });
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  }, []);

  return <NetworkContext value={isOnline}>{children}</NetworkContext>;
}

export function useIsOnline(): boolean {
  return use(NetworkContext);
}
