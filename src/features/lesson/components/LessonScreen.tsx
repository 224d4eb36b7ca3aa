import { useLocalSearchParams } from 'expo-router';
import { LessonLoader } from '@/features/sync/components/LessonLoader';
import { LessonPage } from './LessonPage';

export function LessonScreen() {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return (
    <LessonLoader lessonId={lessonId}>
      {(lesson, body) => <LessonPage key={lesson.id} lesson={lesson} body={body} />}
    </LessonLoader>
  );
}
