import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '@/constants/motion';

interface Props {
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * One of several sibling layers, of which the active one is visible and sets the parent's height.
 * Inactive layers mount after the first paint, so a switch renders nothing and keeps their state.
 */
export function CrossFadeLayer({ isActive, style, children }: Props) {
  const isAfterFirstPaint = useDeferredValue(true, false);
  const opacity = useSharedValue(isActive ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isActive ? 1 : 0, { duration: TRANSITION_DURATION_MS }));
  }, [isActive, opacity]);

  return (
    <Animated.View aria-hidden={!isActive} style={[style, !isActive && styles.inactive, fadeStyle]}>
      {(isActive || isAfterFirstPaint) && children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inactive: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
