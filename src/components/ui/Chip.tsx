import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const VARIANT_COLORS = {
  outlined: { background: 'surface', border: 'border', foreground: 'text' },
  muted: { background: 'surfaceMuted', border: 'surfaceMuted', foreground: 'text' },
  selected: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
} as const;

interface Props extends Omit<ComponentProps<typeof ScalePressable>, 'children' | 'style'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  variant = 'outlined',
  icon,
  trailingIcon,
  ...pressableProps
}: Props) {
  const { colors } = useTheme();
  const { background, border, foreground } = VARIANT_COLORS[variant];
  return (
    <ScalePressable
      aria-label={label}
      style={[styles.touchArea, pressableProps.disabled && styles.disabled]}
      {...pressableProps}
    >
      <View
        style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <Text
          variant="smallStrong"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
