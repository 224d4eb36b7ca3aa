import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth?: number;
  children?: ReactNode;
}

/** Decorative: the text or label beside it states the progress. */
export function ProgressRing({ fraction, size, strokeWidth = 3, children }: Props) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circleProps} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.progress}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
