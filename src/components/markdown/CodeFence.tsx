import { StyleSheet, View } from 'react-native';
import { CodeLine } from '@/components/code/CodeLine';
import { Card } from '@/components/ui/Card';
import { FadingScrollView } from '@/components/ui/FadingScrollView';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { highlightLines, type CodeLanguage } from '@/lib/syntax/highlightLines';

const LANGUAGES_BY_NAME = new Map<string, CodeLanguage>([
  ['python', 'python'],
  ['py', 'python'],
  ['pseudocode', 'pseudocode'],
]);

interface Props {
  source: string;
  languageName: string;
  fontSize: number;
}

export function CodeFence({ source, languageName, fontSize }: Props) {
  const { colors } = useTheme();
  const lines = highlightLines(source, LANGUAGES_BY_NAME.get(languageName) ?? 'text');
  return (
    <Card style={{ backgroundColor: colors.codeBackground }}>
      <FadingScrollView backgroundColor="codeBackground">
        <View style={styles.code}>
          {lines.map((tokens, lineIndex) => (
            <CodeLine key={lineIndex} tokens={tokens} fontSize={fontSize} />
          ))}
        </View>
      </FadingScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
