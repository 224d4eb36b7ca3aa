import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getCodeTextStyle } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import type { OutputPreview } from '../analyzeProgram';

const MAX_LINE_COUNT = 40;

interface Props {
  preview: OutputPreview;
  fontSize: number;
}

export function OutputFooter({ preview, fontSize }: Props) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      style={[styles.footer, { backgroundColor: colors.codeHeader, borderColor: colors.border }]}
    >
      <Text variant="captionStrong" color="textMuted">
        Output
      </Text>
      {preview.kind === 'output' ? (
        <Text numberOfLines={MAX_LINE_COUNT} style={[getCodeTextStyle(fontSize), styles.text]}>
          {preview.text}
        </Text>
      ) : (
        <Text variant="small" color="textMuted" style={styles.text}>
          {preview.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  text: { flexShrink: 1 },
});
