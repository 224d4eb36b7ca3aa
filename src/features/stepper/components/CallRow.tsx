import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { summarizeValue, type Call } from '@/lib/pseudocode';

const MAX_INDENTED_DEPTH = 8;
const STATUS_LABELS = { running: 'Running', waiting: 'Waiting', ended: 'Finished' };

export type CallStatus = keyof typeof STATUS_LABELS;

interface Props {
  call: Call;
  status: CallStatus;
  isActive: boolean;
}

export function CallRow({ call, status, isActive }: Props) {
  const { colors } = useTheme();
  const returnValue = status === 'ended' ? call.returnValue : undefined;
  return (
    <View accessible style={[styles.row, isActive && { backgroundColor: colors.accentMuted }]}>
      {Array.from({ length: Math.min(call.depth, MAX_INDENTED_DEPTH) }, (_, depth) => (
        <View key={depth} style={[styles.indentGuide, { borderColor: colors.border }]} />
      ))}
      <View style={styles.texts}>
        <Text variant="codeSmall" style={styles.text}>
          <Text variant="codeSmall" color="codeFunction">
            {call.name}
          </Text>
          ({call.argumentsText})
        </Text>
        {returnValue === undefined ? (
          <Text variant="caption" color={isActive ? 'accentText' : 'textMuted'}>
            {STATUS_LABELS[status]}
          </Text>
        ) : (
          <Text variant="codeSmall" color="success" style={styles.text}>
            → {summarizeValue(returnValue)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.md },
  indentGuide: { width: SPACING.md, borderLeftWidth: 1.5 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
});
