import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import {
  CHIP_FONT_SIZE,
  CHIP_GAP,
  CHIP_HEIGHT,
  CHIP_PADDING,
  LEGEND_MARKER,
  type VariableChip,
} from '../panels/chips';

const BORDER_WIDTH = 1;

interface Props {
  chips: readonly VariableChip[];
  /** Rows to reserve, so that content below keeps its position. */
  rowCount: number;
  scale: number;
}

export function VariableChips({ chips, rowCount, scale }: Props) {
  const { colors } = useTheme();
  const textStyle = {
    fontSize: CHIP_FONT_SIZE * scale,
    lineHeight: CHIP_HEIGHT * scale - 2 * BORDER_WIDTH,
  };
  return (
    <View style={[styles.list, { minHeight: rowCount * (CHIP_HEIGHT * scale + CHIP_GAP) }]}>
      {chips.map(({ variableId, name, text, isWritten, isLegend, minWidth }) => (
        <View
          key={variableId}
          accessible
          role="img"
          aria-label={`${name} is ${text}${isWritten ? ', changed' : ''}`}
          style={[
            styles.chip,
            {
              minWidth: minWidth * scale,
              backgroundColor: isWritten ? colors.warningMuted : colors.background,
              borderColor: isWritten ? colors.warning : colors.background,
            },
          ]}
        >
          <Text variant="code" color="textMuted" allowFontScaling={false} style={textStyle}>
            {isLegend && (
              <Text variant="code" color="success" allowFontScaling={false} style={textStyle}>
                {LEGEND_MARKER}
              </Text>
            )}
            {name}{' '}
            <Text variant="code" allowFontScaling={false} style={textStyle}>
              {text}
            </Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: CHIP_GAP },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: CHIP_PADDING - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: 8,
  },
});
