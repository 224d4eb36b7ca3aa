import { View } from 'react-native';
import { CardSegment } from '@/components/ui/CardSegment';
import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/features/catalog/catalogStore';
import { LessonRow } from '@/features/catalog/components/LessonRow';
import { useCompletedLessonIds } from '@/features/progress/progressStore';

interface Props {
  lessonIds: readonly string[];
}

export function RelatedLessons({ lessonIds }: Props) {
  const { lessonsById } = useCatalog();
  const completedLessonIds = useCompletedLessonIds();
  const lessons = [...new Set(lessonIds)].flatMap(id => lessonsById.get(id) ?? []);

  if (lessons.length === 0) return null;
  return (
    <Section title="Related lessons">
      <View>
        {lessons.map((lesson, lessonIndex) => (
          <CardSegment
            key={lesson.id}
            isFirst={lessonIndex === 0}
            isLast={lessonIndex === lessons.length - 1}
          >
            <LessonRow lesson={lesson} isComplete={completedLessonIds.has(lesson.id)} />
          </CardSegment>
        ))}
      </View>
    </Section>
  );
}
