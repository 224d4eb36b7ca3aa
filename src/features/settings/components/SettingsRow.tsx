import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { Text } from '@/components/ui/Text';
import type { ColorRole } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  color?: ColorRole;
  disabled?: boolean;
  onPress?: () => void;
}

export function SettingsRow({ icon, label, value, color, disabled, onPress }: Props) {
  return (
    <PressableRow
      aria-label={value ? `${label}, ${value}` : label}
      disabled={disabled}
      onPress={onPress}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.texts}>
        <Text variant={color ? 'bodyStrong' : 'body'} color={color} style={styles.label}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="small" color="textMuted">
            {value}
          </Text>
        )}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
