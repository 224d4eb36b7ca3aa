import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { PRESS_DURATION_MS, PRESSED_SCALE } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function ScalePressable({
  pressedScale = PRESSED_SCALE.button,
  style,
  ...pressableProps
}: Props) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (target: number) =>
    scale.set(withTiming(target, { duration: PRESS_DURATION_MS }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateScale(pressedScale)}
      onPressOut={() => animateScale(1)}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
