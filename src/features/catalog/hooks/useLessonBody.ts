import {
  noop,
  queryOptions,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { loadLessonBody } from '../loadLessonBody';
import type { LessonBody, LessonSummary } from '../types';

const QUERY_SCOPE = 'lessonBody';

function createBodyQuery(storage: KeyValueStorage, { id, updatedAt }: LessonSummary) {
  return queryOptions({
    queryKey: [QUERY_SCOPE, id, updatedAt],
    queryFn: () => loadLessonBody(storage, { id, updatedAt }),
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  });
}

/** While a new revision of the same lesson loads, `data` remains the previous one. */
export function useLessonBody(lesson: LessonSummary): UseQueryResult<LessonBody> {
  const { storage } = useServices();
  return useQuery({
    ...createBodyQuery(storage, lesson),
    placeholderData: (previousBody, previousQuery) =>
      previousQuery?.queryKey[1] === lesson.id ? previousBody : undefined,
  });
}

/** Returns a handler for the start of a press, so that the lesson opens without a blank frame. */
export function usePrefetchLessonBody(lesson: LessonSummary): () => void {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  // The lesson screen repeats a failed read and reports it.
  return () => void queryClient.query(createBodyQuery(storage, lesson)).catch(noop);
}

export function refetchFailedLessonBodies(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: [QUERY_SCOPE],
    predicate: query => query.state.status === 'error',
  });
}
