import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';

interface Props {
  label: string;
  tile: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryOption({ label, tile, isSelected, onPress }: Props) {
  return (
    <PressableRow
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      {tile}
      <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </Text>
      {isSelected && <Icon name="check" color="accentText" />}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  option: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
