import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '@/constants/motion';

const TIMING = { duration: TRANSITION_DURATION_MS, reduceMotion: ReduceMotion.System };

interface Props {
  x: number;
  y: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Slides to a new `x` and `y`, or jumps there if the system asks for reduced motion. */
export function SlidingView({ x, y, style, children }: Props) {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x, TIMING) }, { translateY: withTiming(y, TIMING) }],
  }));
  return <Animated.View style={[style, position]}>{children}</Animated.View>;
}
