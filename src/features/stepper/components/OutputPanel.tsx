import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { getProgramState } from '@/lib/pseudocode';
import { PanelMessage } from './PanelMessage';
import type { PanelProps } from './panelProps';

/** A Text is drawn as one bitmap, so a runaway program's output would exhaust memory. */
const MAX_LINE_COUNT = 150;
const MAX_TEXT_LENGTH = 6000;

function formatLastLines(lines: readonly string[]): string {
  const text = lines.join('\n');
  const lastText = lines.slice(-MAX_LINE_COUNT).join('\n').slice(-MAX_TEXT_LENGTH);
  return lastText === text ? text : `(earlier text not shown)\n${lastText}`;
}

export function OutputPanel({ run, stepIndex }: PanelProps) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const { output, files } = getProgramState(run, stepIndex);

  if (output === '' && files.length === 0) {
    return <PanelMessage icon="terminal" message="Nothing has been output yet." />;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.content}
    >
      {files.map(({ name, mode, lines }) => (
        <Card key={name} style={styles.file}>
          <View style={[styles.fileHeader, { backgroundColor: colors.codeHeader }]}>
            <Icon name="file-text" size={14} color="textMuted" />
            <Text variant="codeSmall" style={styles.fileName}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {mode ? `Open for ${mode}` : 'Closed'}
            </Text>
          </View>
          <Text
            variant="codeSmall"
            color={lines.length > 0 ? 'text' : 'textMuted'}
            style={styles.fileText}
          >
            {lines.length > 0 ? formatLastLines(lines) : '(empty)'}
          </Text>
        </Card>
      ))}
      {output !== '' && (
        <Text variant="code">{formatLastLines(output.split('\n').slice(0, -1))}</Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md },
  file: { borderRadius: RADIUS.control },
  fileHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  fileName: { flexGrow: 1, flexShrink: 1 },
  fileText: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
