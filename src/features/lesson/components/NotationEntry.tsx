import { StyleSheet, View } from 'react-native';
import { CodeLine } from '@/components/code/CodeLine';
import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { tokenizePseudocode } from '@/lib/syntax/tokenizePseudocode';
import { tokenizePython } from '@/lib/syntax/tokenizePython';

interface Props {
  meaning: string;
  pseudocode: string;
  python: string;
}

export function NotationEntry({ meaning, pseudocode, python }: Props) {
  const { colors } = useTheme();
  const { fontSize } = TEXT_STYLES.code;
  return (
    <View accessible style={styles.entry}>
      <Text variant="smallStrong">{meaning}</Text>
      <Card style={[styles.card, { backgroundColor: colors.codeBackground }]}>
        <CodeLine tokens={tokenizePseudocode(pseudocode)} fontSize={fontSize} style={styles.line} />
        <Separator />
        <CodeLine
          tokens={tokenizePython(python)}
          fontSize={fontSize}
          style={[styles.line, { backgroundColor: colors.codeHeader }]}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.sm, marginBottom: SPACING.xs },
  card: { borderRadius: RADIUS.control },
  line: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
