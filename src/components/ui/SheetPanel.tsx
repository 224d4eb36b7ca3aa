import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/context/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 64;

interface Props {
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({ onClose, children }: Props) {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS })), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      else offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { backgroundColor: colors.surface }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.handleArea}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handleArea: { height: SPACING.xxl, alignItems: 'center', paddingTop: SPACING.md },
  handle: { width: 36, height: 5, borderRadius: RADIUS.pill },
  content: { gap: SPACING.md, paddingHorizontal: 20 },
});
