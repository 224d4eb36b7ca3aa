import { ScrollView, StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useCatalog } from '@/features/catalog/catalogStore';
import { useHistory } from '@/features/history/historyStore';
import { LessonCard } from './LessonCard';

const MAX_CARD_COUNT = 5;
const CARD_WIDTH = 264;

export function ContinueRow() {
  const { lessons, lessonsById } = useCatalog();
  const viewedLessons = useHistory()
    .flatMap(({ lessonId }) => lessonsById.get(lessonId) ?? [])
    .slice(0, MAX_CARD_COUNT);

  const leadingLesson = viewedLessons[0] ?? lessons[0];
  if (!leadingLesson) return null;

  return (
    <Section title={viewedLessons.length === 0 ? 'Start here' : 'Continue'}>
      {viewedLessons.length <= 1 ? (
        <LessonCard lesson={leadingLesson} isProminent />
      ) : (
        <ScrollView
          // A new key resets the offset, so the latest lesson is in view on return to Home.
          key={leadingLesson.id}
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={CARD_WIDTH + SPACING.md}
          decelerationRate="fast"
          style={styles.row}
          contentContainerStyle={styles.cards}
        >
          {viewedLessons.map(lesson => (
            <View key={lesson.id} style={styles.card}>
              <LessonCard lesson={lesson} isProminent={lesson === leadingLesson} />
            </View>
          ))}
        </ScrollView>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SCREEN_MARGIN },
  cards: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  card: { width: CARD_WIDTH },
});
