import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { formatElapsedTime } from '@/lib/format/formatElapsedTime';
import { useSyncStore } from '../syncStore';

const REFRESH_INTERVAL_MS = 15_000;

/** Text such as "2 minutes ago", kept current. */
export function useTimeSinceSync(): string {
  const lastSyncSuccessAt = useSyncStore(state => state.lastSyncSuccessAt);
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const refreshTime = () => setCurrentTime(Date.now());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return lastSyncSuccessAt === null ? 'never' : formatElapsedTime(currentTime - lastSyncSuccessAt);
}
