import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { useCatalog } from '@/features/catalog/catalogStore';
import { useCompletedLessonIds } from '@/features/progress/progressStore';
import { summarizeProgress } from '@/features/progress/summarizeProgress';
import { CategoryCard } from './CategoryCard';

const MIN_COLUMN_WIDTH = 140;
const MAX_COLUMN_COUNT = 3;
const CELL_PADDING = SPACING.md / 2;

export function CategoryGrid() {
  const { categories, lessonsByCategoryId } = useCatalog();
  const completedLessonIds = useCompletedLessonIds();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * fontScale)
  );
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);

  return (
    <Section title="Categories">
      <View style={styles.grid}>
        {categories.map(category => (
          <View key={category.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <CategoryCard
              category={category}
              progress={summarizeProgress(
                lessonsByCategoryId.get(category.id) ?? [],
                completedLessonIds
              )}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
