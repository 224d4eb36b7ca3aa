import { StyleSheet, View } from 'react-native';
import { Markdown } from '@/components/markdown/Markdown';
import { useCatalog } from '@/features/catalog/catalogStore';
import { useCategoryAppearance } from '@/features/catalog/hooks/useCategoryAppearance';
import type { LessonBody, LessonSummary } from '@/features/catalog/types';
import { NoteEditor } from '@/features/notes/components/NoteEditor';
import { usePreference } from '@/features/preferences/preferencesStore';
import { LessonQuiz } from '@/features/quiz/components/LessonQuiz';
import { VideoCard } from '@/features/video/components/VideoCard';
import { AdjacentLessons } from './AdjacentLessons';
import { RelatedLessons } from './RelatedLessons';

interface Props {
  lesson: LessonSummary;
  body: LessonBody;
}

/** Everything below the code. */
export function LessonDetails({ lesson, body }: Props) {
  const codeFontSize = usePreference('codeFontSize');
  const { gradient } = useCategoryAppearance(lesson.categoryId);
  const categoryLessons = useCatalog().lessonsByCategoryId.get(lesson.categoryId) ?? [];
  const lessonIndex = categoryLessons.findIndex(({ id }) => id === lesson.id);
  const nextLesson = categoryLessons[lessonIndex + 1];

  return (
    <View style={styles.details}>
      {body.videoId ? <VideoCard videoId={body.videoId} gradient={gradient} /> : null}
      {body.explanationMd ? (
        <Markdown source={body.explanationMd} codeFontSize={codeFontSize} />
      ) : null}
      <LessonQuiz lessonId={lesson.id} questions={body.questions} nextLesson={nextLesson} />
      <NoteEditor lessonId={lesson.id} />
      <RelatedLessons lessonIds={body.relatedIds.filter(id => id !== lesson.id)} />
      <AdjacentLessons previousLesson={categoryLessons[lessonIndex - 1]} nextLesson={nextLesson} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 20, paddingTop: 20 },
});
