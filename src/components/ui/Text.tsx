import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorRole } from '@/constants/colors';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: Props) {
  const { colors } = useTheme();
  return <NativeText style={[styles[variant], { color: colors[color] }, style]} {...textProps} />;
}

const styles = StyleSheet.create(TEXT_STYLES);
