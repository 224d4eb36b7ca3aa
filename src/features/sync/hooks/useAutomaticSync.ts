import { useEffect } from 'react';
import { useIsOnline } from '@/context/NetworkContext';
import { getCatalog } from '@/features/catalog/catalogStore';
import { useSyncStore } from '../syncStore';
import { useStartSync } from './useStartSync';

/** Syncs at launch, and again if the network returns while the offline banner is showing. */
export function useAutomaticSync(): void {
  const startSync = useStartSync();
  const isOnline = useIsOnline();

  useEffect(() => {
    void startSync();
  }, [startSync]);

  useEffect(() => {
    const hasFailed = useSyncStore.getState().status === 'error';
    if (isOnline && hasFailed && getCatalog().isDownloaded) void startSync();
  }, [isOnline, startSync]);
}
