import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { CategoryTile } from '@/features/catalog/components/CategoryTile';
import type { Category } from '@/features/catalog/types';
import type { ProgressSummary } from '@/features/progress/summarizeProgress';
import { formatCount } from '@/lib/format/formatCount';

interface Props {
  category: Category;
  progress: ProgressSummary;
}

export function CategoryCard({ category, progress }: Props) {
  const countLabel = formatCount(progress.lessonCount, 'lesson');
  const openCategory = () =>
    router.navigate({ pathname: '/category/[categoryId]', params: { categoryId: category.id } });

  return (
    <Card
      aria-label={`${category.name}, ${countLabel}, ${progress.completedCount} complete`}
      onPress={openCategory}
      style={styles.card}
    >
      <View style={styles.graphics}>
        <CategoryTile categoryId={category.id} size={36} />
        {progress.completedCount > 0 && <ProgressRing fraction={progress.fraction} size={22} />}
      </View>
      <Text variant="smallStrong" numberOfLines={2} style={styles.name}>
        {category.name}
      </Text>
      <Text variant="caption" color="textMuted">
        {countLabel}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs, padding: 14 },
  graphics: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  name: { flexGrow: 1, marginTop: SPACING.sm },
});
