import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

import { loadLessonBody } from '../loadLessonBody';
import type { LessonBody, LessonSummary } from '../types';

const QUERY_SCOPE = 'lessonBody';

/** While a new revision of the same lesson loads, `data` remains the previous one. */
export function useLessonBody({ id, updatedAt }: LessonSummary): UseQueryResult<LessonBody> {
  const { storage } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPE, id, updatedAt],
    queryFn: () => loadLessonBody(storage, { id, updatedAt }),
    placeholderData: (previousBody, previousQuery) =>
      previousQuery?.queryKey[1] === id ? previousBody : undefined,
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  });
}

export function refetchFailedLessonBodies(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: [QUERY_SCOPE],
    predicate: query => query.state.status === 'error',
  });
}
