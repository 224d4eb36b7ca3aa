import { EmptyState } from '@/components/ui/EmptyState';
import { useSearchFilters } from '../hooks/useSearchFilters';
import { clearSearchFilters } from '../searchStore';

interface Props {
  query: string;
}

export function NoResults({ query }: Props) {
  const { difficulty, category } = useSearchFilters();
  const isFiltered = difficulty !== 'all' || category !== undefined;
  return (
    <EmptyState
      icon="search"
      title={`No lessons match '${query}'.`}
      description={
        isFiltered
          ? 'Your filters may be hiding some.'
          : 'Check the spelling or try a broader word.'
      }
      action={isFiltered ? { label: 'Clear filters', onPress: clearSearchFilters } : undefined}
    />
  );
}
