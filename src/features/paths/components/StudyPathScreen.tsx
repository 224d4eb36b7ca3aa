import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GradientTile } from '@/components/ui/GradientTile';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/constants/layout';
import { useCatalog } from '@/features/catalog/catalogStore';
import { LessonList } from '@/features/catalog/components/LessonList';
import { LessonRow } from '@/features/catalog/components/LessonRow';
import { openLesson } from '@/features/catalog/lessonNavigation';
import { UnknownLinkScreen } from '@/features/navigation/components/UnknownLinkScreen';
import { ProgressHeader } from '@/features/progress/components/ProgressHeader';
import { useCompletedLessonIds } from '@/features/progress/progressStore';
import { summarizeProgress } from '@/features/progress/summarizeProgress';
import { OfflineBanner } from '@/features/sync/components/OfflineBanner';
import { selectPathLessons, STUDY_PATHS } from '../studyPaths';

export function StudyPathScreen() {
  const { pathId } = useLocalSearchParams<{ pathId: string }>();
  const catalog = useCatalog();
  const completedLessonIds = useCompletedLessonIds();

  const path = STUDY_PATHS.find(({ id }) => id === pathId);
  if (!path) return <UnknownLinkScreen />;

  const lessons = selectPathLessons(path, catalog.lessons);
  const progress = summarizeProgress(lessons, completedLessonIds);
  const { nextLesson } = progress;

  const header = (
    <ProgressHeader
      tile={<GradientTile icon={path.icon} gradient={path.gradient} size={56} />}
      title={path.name}
      description={path.description}
      progress={progress}
    >
      {nextLesson && (
        <Button
          label={`Next: ${nextLesson.title}`}
          onPress={() => openLesson(nextLesson.id)}
          style={styles.nextButton}
        />
      )}
    </ProgressHeader>
  );

  return (
    <StackScreen>
      <OfflineBanner />
      <LessonList
        lessons={lessons}
        header={header}
        emptyState={<EmptyState icon="inbox" title="No lessons here yet." />}
        renderRow={lesson => (
          <LessonRow lesson={lesson} isComplete={completedLessonIds.has(lesson.id)} />
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  nextButton: { marginVertical: SPACING.xs },
});
