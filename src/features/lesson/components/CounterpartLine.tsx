import { StyleSheet, View } from 'react-native';
import { CodeLine } from '@/components/code/CodeLine';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { LessonView } from '@/features/preferences/preferencesStore';
import { extractStatement } from '@/lib/syntax/extractStatement';
import type { Token } from '@/lib/syntax/token';

const LANGUAGE_NAMES: Record<LessonView, string> = { algorithm: 'pseudocode', python: 'Python' };

interface Props {
  /** The view that holds the counterpart. */
  view: LessonView;
  lines: readonly Token[][];
  /** Undefined if the selected line has no link. */
  lineNumber: number | undefined;
  fontSize: number;
}

export function CounterpartLine({ view, lines, lineNumber, fontSize }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.accentMuted, borderColor: colors.accent },
      ]}
    >
      <View
        accessible
        aria-live="polite"
        style={[styles.panel, { backgroundColor: colors.codeBackground }]}
      >
        {lineNumber === undefined ? (
          <Text variant="captionStrong" color="textMuted">
            No matching line in {LANGUAGE_NAMES[view]}
          </Text>
        ) : (
          <>
            <Text variant="captionStrong" color="accentText" style={styles.label}>
              In {LANGUAGE_NAMES[view]}, line {lineNumber}
            </Text>
            {extractStatement(lines, lineNumber).map((tokens, lineIndex) => (
              <CodeLine key={lineIndex} tokens={tokens} fontSize={fontSize} />
            ))}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.sm, paddingTop: SPACING.xs, borderLeftWidth: 3 },
  panel: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { marginBottom: 2 },
});
