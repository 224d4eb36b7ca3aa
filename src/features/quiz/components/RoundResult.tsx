import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/lib/format/formatCount';

interface Props {
  questionCount: number;
  missedCount: number;
  onRetry: () => void;
}

export function RoundResult({ questionCount, missedCount, onRetry }: Props) {
  const correctCount = questionCount - missedCount;
  const scoreLabel = `${correctCount} of ${questionCount} correct`;
  useAnnouncement(scoreLabel);
  return (
    <>
      <View style={styles.result}>
        <ProgressRing fraction={correctCount / questionCount} size={56} strokeWidth={5}>
          <Text variant="smallStrong" allowFontScaling={false}>
            {correctCount}/{questionCount}
          </Text>
        </ProgressRing>
        <View accessible style={styles.texts}>
          <Text variant="heading">{scoreLabel} </Text>
          <Text variant="small" color="textMuted">
            Get {formatCount(missedCount, 'more question')} right to complete this lesson.
          </Text>
        </View>
      </View>
      <Button label={missedCount === 1 ? 'Try it again' : 'Try them again'} onPress={onRetry} />
    </>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
});
