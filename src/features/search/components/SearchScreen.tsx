import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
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
import { updateSearch, useSearchStore } from '../searchStore';
import { CategoryPicker } from './CategoryPicker';
import { MatchedTitle } from './MatchedTitle';
import { NoResults } from './NoResults';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';

function setText(text: string): void {
  updateSearch({ text });
}

export function SearchScreen() {
  const text = useSearchStore(state => state.text);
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
        onChange={difficulty => updateSearch({ difficulty })}
      />
      <CategoryPicker
        value={filters.category}
        onChange={categoryId => updateSearch({ categoryId })}
      />
      {results.length > 0 && (
        <Text variant="smallStrong" color="textMuted" style={styles.resultCount}>
          {formatCount(results.length, 'lesson')}
        </Text>
      )}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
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
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { alignItems: 'flex-start', gap: SPACING.xs },
  resultCount: { marginTop: SPACING.xs, marginBottom: SPACING.md },
});
