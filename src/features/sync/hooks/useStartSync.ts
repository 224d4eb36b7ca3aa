import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { refetchFailedLessonBodies } from '@/features/catalog/hooks/useLessonBody';

import { syncCatalog } from '../syncCatalog';
import { runExclusiveSync } from '../syncStore';

/**
 * Returns a stable function that starts a sync, or joins the one in flight.
 * It resolves with true on success and never rejects.
 */
export function useStartSync(): () => Promise<boolean> {
  const { contentApi, storage } = useServices();
  const queryClient = useQueryClient();

  return useCallback(
    () =>
      runExclusiveSync(async options => {
        const result = await queryClient.query({
          queryKey: ['sync'],
          queryFn: () => syncCatalog({ contentApi, storage, ...options }),
          // The default mode pauses while offline, which would hide the failure.
          networkMode: 'always',
          // syncCatalog retries within its own timeout.
          retry: false,
          staleTime: 0,
          gcTime: 0,
        });
        await refetchFailedLessonBodies(queryClient);
        return result;
      }),
    [contentApi, storage, queryClient]
  );
}
