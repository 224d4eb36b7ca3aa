import { Fragment, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FadingScrollView } from '@/components/ui/FadingScrollView';
import { SPACING } from '@/constants/layout';
import { getCodeTextStyle } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import type { Token } from '@/lib/syntax/token';
import { CodeLine } from './CodeLine';
import { LineNumber } from './LineNumber';

interface Props {
  lines: readonly Token[][];
  fontSize: number;
  selectedLineNumber?: number | null;
  /** Shown at full width directly below the selected line. */
  annotation?: ReactNode;
  onPressLine?: (lineNumber: number) => void;
}

/** Highlighted code that scrolls sideways beside a fixed line-number gutter. */
export function CodeListing({
  lines,
  fontSize,
  selectedLineNumber,
  annotation,
  onPressLine,
}: Props) {
  const { colors } = useTheme();
  const [annotationTop, setAnnotationTop] = useState(0);
  const [annotationHeight, setAnnotationHeight] = useState(0);

  // The first paint waits only for as many lines as fill the window.
  const windowHeight = useWindowDimensions().height;
  const windowLineCount = Math.ceil(windowHeight / getCodeTextStyle(fontSize).lineHeight);
  const renderedLineCount = useDeferredValue(lines.length, Math.min(lines.length, windowLineCount));
  const renderedLines = lines.slice(0, renderedLineCount);

  // The annotation spans both columns, so each column leaves a gap and it is laid over them.
  return (
    <View style={styles.listing}>
      <View aria-hidden testID="line-numbers" style={styles.gutter}>
        {renderedLines.map((_, lineIndex) => {
          const isSelected = lineIndex + 1 === selectedLineNumber;
          return (
            <Fragment key={lineIndex}>
              <LineNumber
                lineNumber={lineIndex + 1}
                lineCount={lines.length}
                fontSize={fontSize}
                isSelected={isSelected}
              />
              {isSelected && (
                <View
                  onLayout={event => setAnnotationTop(event.nativeEvent.layout.y)}
                  style={{ height: annotationHeight }}
                />
              )}
            </Fragment>
          );
        })}
      </View>
      <FadingScrollView backgroundColor="codeBackground">
        <View style={styles.code}>
          {renderedLines.map((tokens, lineIndex) => (
            <CodeLine
              key={lineIndex}
              tokens={tokens}
              fontSize={fontSize}
              // Without a role, a Text with `onPress` is announced as a link.
              accessibilityRole="text"
              onPress={
                onPressLine && tokens.length > 0 ? () => onPressLine(lineIndex + 1) : undefined
              }
              style={[
                styles.line,
                lineIndex + 1 === selectedLineNumber && {
                  backgroundColor: colors.accentMuted,
                  marginBottom: annotationHeight,
                },
              ]}
            />
          ))}
        </View>
      </FadingScrollView>
      {annotation && (
        <View
          onLayout={event => setAnnotationHeight(event.nativeEvent.layout.height)}
          style={[styles.annotation, { top: annotationTop }]}
        >
          {annotation}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  listing: { flexDirection: 'row' },
  gutter: { paddingVertical: SPACING.md },
  code: { flexGrow: 1, paddingVertical: SPACING.md },
  line: { paddingRight: SPACING.lg },
  annotation: { position: 'absolute', left: 0, right: 0 },
});
