import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColorRole } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { CODE_CHARACTER_WIDTH_RATIO, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { getTraceRow, type Run } from '@/lib/pseudocode';
import type { TableColumn } from '../traceColumns';

const CHARACTER_WIDTH = TEXT_STYLES.codeSmall.fontSize * CODE_CHARACTER_WIDTH_RATIO;

interface CellProps {
  column: TableColumn;
  text: string;
  color: ColorRole;
  maxLineCount?: number;
}

function Cell({ column, text, color, maxLineCount = 1 }: CellProps) {
  const width = column.length * CHARACTER_WIDTH * useWindowDimensions().fontScale + SPACING.lg;
  return (
    <Text variant="codeSmall" color={color} numberOfLines={maxLineCount} style={{ width }}>
      {text}
    </Text>
  );
}

interface HeaderProps {
  columns: readonly TableColumn[];
}

export function TraceTableHeader({ columns }: HeaderProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.row,
        styles.header,
        { backgroundColor: colors.codeHeader, borderColor: colors.border },
      ]}
    >
      {columns.map((column, columnIndex) => (
        <Cell
          key={columnIndex}
          column={column}
          text={column.title}
          color="textMuted"
          maxLineCount={2}
        />
      ))}
    </View>
  );
}

interface Props extends HeaderProps {
  run: Run;
  stepIndex: number;
  height: number;
  isActive: boolean;
}

export function TraceTableRow({ run, stepIndex, columns, height, isActive }: Props) {
  const { colors } = useTheme();
  const row = getTraceRow(run, stepIndex);
  const cells = columns.map(column => ({ column, text: column.getCellText(row) }));
  const label = cells
    .filter(({ text }) => text !== '')
    .map(({ column, text }) => `${column.title} ${text}`)
    .join(', ');
  return (
    <View
      accessible
      aria-label={label}
      style={[
        styles.row,
        { height, borderColor: colors.border },
        isActive && { backgroundColor: colors.accentMuted },
      ]}
    >
      {cells.map((cell, columnIndex) => (
        <Cell key={columnIndex} {...cell} color={columnIndex === 0 ? 'textMuted' : 'text'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderBottomWidth: 1,
  },
  header: { alignItems: 'flex-start', paddingVertical: SPACING.xs },
});
