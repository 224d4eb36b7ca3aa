import { useLocalSearchParams } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { BookmarkButton } from '@/features/bookmarks/components/BookmarkButton';
import { useCatalog } from '@/features/catalog/catalogStore';
import { CategoryTile } from '@/features/catalog/components/CategoryTile';
import { DifficultyChips } from '@/features/catalog/components/DifficultyChips';
import { LessonList } from '@/features/catalog/components/LessonList';
import { LessonRow } from '@/features/catalog/components/LessonRow';
import { DIFFICULTY_LABELS, matchesDifficulty } from '@/features/catalog/difficulty';
import { ProgressHeader } from '@/features/progress/components/ProgressHeader';
import { useCompletedLessonIds } from '@/features/progress/progressStore';
import { summarizeProgress } from '@/features/progress/summarizeProgress';
import { OfflineBanner } from '@/features/sync/components/OfflineBanner';
import { setCategoryFilter, useCategoryFilter } from '../categoryFilterStore';

export function CategoryScreen() {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  const { categoriesById, lessonsByCategoryId } = useCatalog();
  const completedLessonIds = useCompletedLessonIds();
  const filter = useCategoryFilter(categoryId);

  const category = categoriesById.get(categoryId);
  const lessons = lessonsByCategoryId.get(categoryId);
  if (!category || !lessons) {
    return (
      <MessageScreen
        icon="grid"
        title="This category isn't available."
        description="It may have been removed."
      />
    );
  }

  const header = (
    <ProgressHeader
      tile={<CategoryTile categoryId={categoryId} size={56} />}
      title={category.name}
      description={category.description}
      progress={summarizeProgress(lessons, completedLessonIds)}
    >
      <DifficultyChips value={filter} onChange={value => setCategoryFilter(categoryId, value)} />
    </ProgressHeader>
  );

  const emptyState =
    filter === 'all' ? (
      <EmptyState
        icon="inbox"
        title="No lessons here yet."
        description="New lessons arrive when the app syncs."
      />
    ) : (
      <EmptyState
        icon="filter"
        title={`No ${DIFFICULTY_LABELS[filter]} lessons here yet.`}
        action={{ label: 'Show all lessons', onPress: () => setCategoryFilter(categoryId, 'all') }}
      />
    );

  return (
    <StackScreen>
      <OfflineBanner />
      <LessonList
        lessons={lessons.filter(lesson => matchesDifficulty(lesson, filter))}
        header={header}
        emptyState={emptyState}
        renderRow={lesson => (
          <LessonRow
            lesson={lesson}
            detail="summary"
            isComplete={completedLessonIds.has(lesson.id)}
            trailingButton={<BookmarkButton lesson={lesson} variant="plain" />}
          />
        )}
      />
    </StackScreen>
  );
}
