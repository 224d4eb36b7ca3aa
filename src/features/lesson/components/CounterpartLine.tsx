import { StyleSheet, View } from 'react-native';
import { CodeLine } from '@/components/code/CodeLine';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { Counterpart } from '../describeCounterpart';

interface Props {
  counterpart: Counterpart;
  fontSize: number;
}

export function CounterpartLine({ counterpart, fontSize }: Props) {
  const { colors } = useTheme();
  const { label, statement } = counterpart;
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.accentMuted, borderColor: colors.accent },
      ]}
    >
      <View accessible style={[styles.panel, { backgroundColor: colors.codeBackground }]}>
        <Text
          variant="captionStrong"
          color={statement.length > 0 ? 'accentText' : 'textMuted'}
          style={styles.label}
        >
          {label}
        </Text>
        {statement.map((tokens, lineIndex) => (
          <CodeLine key={lineIndex} tokens={tokens} fontSize={fontSize} />
        ))}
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
