import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { CodeLine } from '@/components/code/CodeLine';
import { LineNumber } from '@/components/code/LineNumber';
import { SPACING } from '@/constants/layout';
import { getCodeTextStyle } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import type { LessonView } from '@/features/preferences/preferencesStore';
import type { Token } from '@/lib/syntax/token';

/** Python's four-space levels are drawn as wide as the pseudocode's two, so the panes line up. */
const INDENTATION_SCALES: Record<LessonView, number> = { algorithm: 1, python: 0.5 };
const MAX_INDENTATION_LENGTH = 10;

interface Props {
  view: LessonView;
  tokens: readonly Token[];
  lineNumber: number;
  lineCount: number;
  fontSize: number;
  isActive: boolean;
}

/** The active line wraps, with a hanging indent; other lines are truncated. */
export const CodePaneLine = memo(function CodePaneLine({
  view,
  tokens,
  lineNumber,
  lineCount,
  fontSize,
  isActive,
}: Props) {
  const { colors } = useTheme();
  const indentation = tokens[0]?.kind === 'whitespace' ? tokens[0].text : '';
  const indentationLength = Math.min(
    indentation.length * INDENTATION_SCALES[view],
    MAX_INDENTATION_LENGTH
  );
  return (
    <View style={[styles.line, isActive && { backgroundColor: colors.accentMuted }]}>
      <LineNumber
        lineNumber={lineNumber}
        lineCount={lineCount}
        fontSize={fontSize}
        isSelected={isActive}
      />
      {/* Non-breaking spaces, since a Text of ordinary spaces can be measured as empty. */}
      <Text aria-hidden allowFontScaling={false} style={getCodeTextStyle(fontSize)}>
        {'\u00A0'.repeat(indentationLength)}
      </Text>
      <CodeLine
        tokens={indentation === '' ? tokens : tokens.slice(1)}
        fontSize={fontSize}
        numberOfLines={isActive ? undefined : 1}
        style={styles.code}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  code: { flex: 1, paddingRight: SPACING.sm },
});
