import { StyleSheet, Text, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { getCodeTextStyle } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

interface Props {
  lineNumber: number;
  /** Determines the gutter's width. */
  lineCount: number;
  fontSize: number;
  isSelected: boolean;
}

/** Uses the code's text style and no fixed size, so both stay aligned at every font scale. */
export function LineNumber({ lineNumber, lineCount, fontSize, isSelected }: Props) {
  const { colors } = useTheme();
  const color = isSelected ? colors.accentText : colors.codeLineNumber;
  const label = (
    <Text aria-hidden style={[getCodeTextStyle(fontSize), styles.label, { color }]}>
      {String(lineNumber).padStart(String(lineCount).length)}
    </Text>
  );
  if (!isSelected) return label;
  return (
    <View style={{ backgroundColor: colors.accentMuted }}>
      <View style={[styles.marker, { backgroundColor: colors.accent }]} />
      {label}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.md },
  marker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
});
