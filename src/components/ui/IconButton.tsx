import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { ScalePressable } from './ScalePressable';

interface Props extends ComponentProps<typeof ScalePressable> {
  label: string;
  variant?: 'outlined' | 'plain';
  children: ReactNode;
}

export function IconButton({ label, variant = 'outlined', style, ...pressableProps }: Props) {
  const { colors } = useTheme();
  const outline = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface };
  return (
    <ScalePressable
      aria-label={label}
      style={[styles.button, variant === 'outlined' && outline, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
