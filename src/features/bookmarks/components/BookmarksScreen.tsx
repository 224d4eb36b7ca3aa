import { router } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useCatalog } from '@/features/catalog/catalogStore';
import { OfflineBanner } from '@/features/sync/components/OfflineBanner';
import { useBookmarks } from '../bookmarkStore';
import { BookmarkRow } from './BookmarkRow';

export function BookmarksScreen() {
  const { lessonsById } = useCatalog();
  const entries = useBookmarks().flatMap(bookmark => {
    const lesson = lessonsById.get(bookmark.lessonId);
    return lesson ? [{ bookmark, lesson }] : [];
  });

  return (
    <Screen>
      <TopBar>
        <ScreenTitle>Bookmarks</ScreenTitle>
      </TopBar>
      <OfflineBanner />
      {entries.length === 0 ? (
        <EmptyState
          icon="bookmark"
          title="Bookmark lessons to find them here."
          action={{ label: 'Browse lessons', onPress: () => router.navigate('/') }}
        />
      ) : (
        // FlashList would recycle the open state of a swiped row.
        <FlatList
          data={entries}
          keyExtractor={({ lesson }) => lesson.id}
          renderItem={({ item }) => <BookmarkRow bookmark={item.bookmark} lesson={item.lesson} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});
