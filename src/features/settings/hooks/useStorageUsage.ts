import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '@/context/ServicesContext';
import { useSyncStore } from '@/features/sync/syncStore';
import { formatByteCount } from '@/lib/format/formatByteCount';
import { measureStorageBytes } from '@/lib/storage/measureStorage';

export const STORAGE_USAGE_QUERY_KEY = ['storageUsage'];

/** The formatted size of all stored data, measured again on focus and after each sync. */
export function useStorageUsage(): string {
  const { storage } = useServices();
  const isFocused = useIsFocused();
  const isSyncing = useSyncStore(state => state.status === 'syncing');
  const { data: byteCount, isError } = useQuery({
    queryKey: STORAGE_USAGE_QUERY_KEY,
    queryFn: () => measureStorageBytes(storage),
    enabled: isFocused && !isSyncing,
    networkMode: 'always',
    retry: false,
  });
  if (byteCount !== undefined) return formatByteCount(byteCount);
  return isError ? 'Unknown' : 'Measuring…';
}
