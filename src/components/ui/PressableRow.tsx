import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A list row that is highlighted while pressed. Without `onPress` it is not a button. */
export function PressableRow({ onPress, style, ...pressableProps }: Props) {
  const { colors } = useTheme();
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && onPress && { backgroundColor: colors.surfaceMuted },
        style,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
