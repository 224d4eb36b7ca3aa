import { useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { Screen } from '@/components/ui/Screen';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { LessonBody, LessonSummary } from '@/features/catalog/types';
import { recordLessonView } from '@/features/history/historyStore';
import { ViewSwitch } from '@/features/preferences/components/ViewSwitch';
import {
  setPreference,
  usePreference,
  type LessonView,
} from '@/features/preferences/preferencesStore';
import { OfflineBanner } from '@/features/sync/components/OfflineBanner';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useLessonScroll } from '../hooks/useLessonScroll';
import { LessonDetails } from './LessonDetails';
import { LessonHeader } from './LessonHeader';
import { LessonProgram } from './LessonProgram';
import { LessonTopBar } from './LessonTopBar';

interface Props {
  lesson: LessonSummary;
  body: LessonBody;
}

export function LessonPage({ lesson, body }: Props) {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  const [view, setView] = useState(usePreference('preferredView'));
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { isTitleHidden, isSwitchPinned, handleScroll, handleHeaderLayout, handleCodeLayout } =
    useLessonScroll(scrollViewRef, view);
  // The details start below the fold, so the first paint does not wait for them.
  const shouldRenderDetails = useDeferredValue(true, false);

  useFocusEffect(useCallback(() => recordLessonView(lesson.id), [lesson.id]));

  const selectView = (nextView: LessonView) => {
    setView(nextView);
    setPreference('preferredView', nextView);
  };

  return (
    <Screen>
      <LessonTopBar lesson={lesson} showsTitle={isTitleHidden} />
      <OfflineBanner />
      <View style={styles.viewport}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          testID="lesson-scroll-view"
          bottomOffset={SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          // Overscroll can crash Android while the video's WebView is mounted.
          overScrollMode="never"
          scrollEventThrottle={16}
          onScroll={handleScroll}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        >
          <View testID="lesson-header" onLayout={handleHeaderLayout}>
            <LessonHeader lesson={lesson} body={body} />
          </View>
          <View testID="lesson-code" onLayout={handleCodeLayout} style={styles.code}>
            <ViewSwitch view={view} onChange={selectView} />
            <LessonProgram lessonId={lesson.id} body={body} view={view} />
          </View>
          {shouldRenderDetails && <LessonDetails lesson={lesson} body={body} />}
        </KeyboardAwareScrollView>
        {isSwitchPinned && (
          <View
            aria-hidden
            testID="pinned-view-switch"
            style={[styles.pinnedSwitch, { backgroundColor: colors.background }]}
          >
            <ViewSwitch view={view} onChange={selectView} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  code: { gap: SPACING.md },
  pinnedSwitch: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
});
