import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

export function StackNavigator() {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // A full-width back swipe on iOS would compete with code scrolling and sliders.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
