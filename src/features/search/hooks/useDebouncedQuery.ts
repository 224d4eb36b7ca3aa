import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;
const MIN_QUERY_LENGTH = 2;

/** The trimmed `text`, or null if it is too short to search for. */
export function parseQuery(text: string): string | null {
  const query = text.trim();
  return query.length >= MIN_QUERY_LENGTH ? query : null;
}

/** The query once typing has paused. Text that is too short gives null at once. */
export function useDebouncedQuery(text: string): string | null {
  const query = parseQuery(text);
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  if (query === null && debouncedQuery !== null) setDebouncedQuery(null);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return debouncedQuery;
}
