import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';

interface Props {
  message: string;
  onRetry?: () => void;
}

export function VideoNotice({ message, onRetry }: Props) {
  return (
    <Card style={styles.card}>
      <IconTile icon="video-off" tone="neutral" />
      <View accessible style={styles.texts}>
        <Text variant="bodyStrong">Watch explanation</Text>
        <Text variant="small" color="textMuted">
          {message}
        </Text>
      </View>
      {onRetry && <TextButton label="Retry" accessibilityLabel="Retry video" onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
