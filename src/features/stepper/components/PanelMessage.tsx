import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

interface Props {
  icon: IconName;
  message: string;
}

export function PanelMessage({ icon, message }: Props) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone="neutral" />
      <Text variant="small" color="textMuted" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  message: { textAlign: 'center' },
});
