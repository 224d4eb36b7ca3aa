import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { SPACING } from '@/constants/layout';
import { DifficultyChips } from '@/features/catalog/components/DifficultyChips';
import { LessonList } from '@/features/catalog/components/LessonList';
import { LessonRow } from '@/features/catalog/components/LessonRow';
import { recordSearch } from '@/features/history/recentSearchStore';
import { useCompletedLessonIds } from '@/features/progress/progressStore';
import { OfflineBanner } from '@/features/sync/components/OfflineBanner';
import { formatCount } from '@/lib/format/formatCount';
import { parseQuery, useDebouncedQuery } from '../hooks/useDebouncedQuery';
import { useSearchFilters } from '../hooks/useSearchFilters';
import { useSearchResults } from '../hooks/useSearchResults';
import { setSearchFilters } from '../searchFilterStore';
import { CategoryPicker } from './CategoryPicker';
import { MatchedTitle } from './MatchedTitle';
import { NoResults } from './NoResults';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';

export function SearchScreen() {
  const [text, setText] = useState('');
  const query = useDebouncedQuery(text);
  const results = useSearchResults(query);
  const filters = useSearchFilters();
  const completedLessonIds = useCompletedLessonIds();

  const submitSearch = () => {
    Keyboard.dismiss();
    if (parseQuery(text) !== null) recordSearch(text);
  };

  const header = (
    <View style={styles.header}>
      <DifficultyChips
        value={filters.difficulty}
        onChange={difficulty => setSearchFilters({ difficulty })}
      />
      <CategoryPicker
        value={filters.category}
        onChange={categoryId => setSearchFilters({ categoryId })}
      />
      {results.length > 0 && (
        <Text variant="smallStrong" color="textMuted" style={styles.resultCount}>
          {formatCount(results.length, 'lesson')}
        </Text>
      )}
    </View>
  );

  return (
    <Screen>
      <TopBar>
        <ScreenTitle>Search</ScreenTitle>
      </TopBar>
      <OfflineBanner />
      <SearchField text={text} onChangeText={setText} onSubmit={submitSearch} />
      <LessonList
        lessons={results}
        scrollResetKey={query}
        header={header}
        emptyState={
          query === null ? <RecentSearches onSelect={setText} /> : <NoResults query={query} />
        }
        renderRow={lesson => (
          <LessonRow
            lesson={lesson}
            title={<MatchedTitle title={lesson.title} query={query ?? ''} />}
            isComplete={completedLessonIds.has(lesson.id)}
            onOpen={submitSearch}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', gap: SPACING.xs },
  resultCount: { marginTop: SPACING.xs, marginBottom: SPACING.md },
});
