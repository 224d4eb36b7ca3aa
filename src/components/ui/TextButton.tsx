import { StyleSheet } from 'react-native';
import type { ColorRole } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorRole;
}

export function TextButton({ label, onPress, accessibilityLabel, color = 'accentText' }: Props) {
  return (
    <ScalePressable
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
