import { useDeferredValue, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { VIEW_LANGUAGES } from '@/features/preferences/lessonViews';
import type { LessonView } from '@/features/preferences/preferencesStore';
import { highlightLines } from '@/lib/syntax/highlightLines';
import { useCenteredRow } from '../hooks/useCenteredRow';
import { useStepperLayout } from '../hooks/useStepperLayout';
import { CodePaneLine } from './CodePaneLine';

interface Props {
  view: LessonView;
  source: string;
  activeLineNumber: number | undefined;
}

export function CodePane({ view, source, activeLineNumber }: Props) {
  const { codeFontSize, lineHeight, visibleLineCount } = useStepperLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeight = visibleLineCount * lineHeight;
  const { rowHeight, handleRowLayout } = useCenteredRow(scrollViewRef, viewportHeight, lineHeight);
  const lines = useMemo(() => highlightLines(source, VIEW_LANGUAGES[view]), [source, view]);
  // The first paint leaves lines blank that cannot be in the viewport with the active one.
  const maxLineDistance = useDeferredValue(Infinity, visibleLineCount);

  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      style={{ height: Math.max(viewportHeight, rowHeight) }}
    >
      {lines.map((tokens, lineIndex) => {
        if (Math.abs(lineIndex + 1 - (activeLineNumber ?? 1)) > maxLineDistance) {
          return <View key={lineIndex} style={{ height: lineHeight }} />;
        }
        const isActive = lineIndex + 1 === activeLineNumber;
        const line = (
          <CodePaneLine
            key={lineIndex}
            view={view}
            tokens={tokens}
            lineNumber={lineIndex + 1}
            lineCount={lines.length}
            fontSize={codeFontSize}
            isActive={isActive}
          />
        );
        if (!isActive) return line;
        return (
          <View key={lineIndex} testID={`active-${view}-line`} onLayout={handleRowLayout}>
            {line}
          </View>
        );
      })}
    </ScrollView>
  );
}
