import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { VIEW_LANGUAGES } from '@/features/preferences/lessonViews';
import type { LessonView } from '@/features/preferences/preferencesStore';
import { extractStatement } from '@/lib/syntax/extractStatement';
import { highlightLines } from '@/lib/syntax/highlightLines';
import { useCenterRow } from '../hooks/useCenterRow';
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
  const [overflowHeight, setOverflowHeight] = useState(0);
  const centerRow = useCenterRow(scrollViewRef, viewportHeight, lineHeight);
  const lines = useMemo(() => highlightLines(source, VIEW_LANGUAGES[view]), [source, view]);
  // The first paint leaves lines blank that cannot be in the viewport with the active one.
  const maxLineDistance = useDeferredValue(Infinity, visibleLineCount);

  const handleRowLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setOverflowHeight(Math.max(0, layout.height - viewportHeight));
    centerRow(layout);
  };

  const startIndex = (activeLineNumber ?? 1) - 1;
  const statementLineCount = activeLineNumber
    ? extractStatement(lines, activeLineNumber).length
    : 0;
  const endIndex = startIndex + Math.min(statementLineCount, visibleLineCount);

  const rows = lines.map((tokens, lineIndex) =>
    Math.abs(lineIndex - startIndex) > maxLineDistance ? (
      <View key={lineIndex} style={{ height: lineHeight }} />
    ) : (
      <CodePaneLine
        key={lineIndex}
        view={view}
        tokens={tokens}
        lineNumber={lineIndex + 1}
        lineCount={lines.length}
        fontSize={codeFontSize}
        isActive={lineIndex >= startIndex && lineIndex < endIndex}
      />
    )
  );
  const activeStatement = activeLineNumber !== undefined && (
    <View key={`active-${startIndex}`} testID={`active-${view}-line`} onLayout={handleRowLayout}>
      {rows.slice(startIndex, endIndex)}
    </View>
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      // Lets the last line scroll clear of the card's rounded corners.
      contentContainerStyle={{ paddingBottom: lineHeight }}
      style={{ height: viewportHeight + overflowHeight }}
    >
      {[...rows.slice(0, startIndex), activeStatement, ...rows.slice(endIndex)]}
    </ScrollView>
  );
}
