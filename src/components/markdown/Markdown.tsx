import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { parseMarkdown } from '@/lib/markdown/parseMarkdown';
import { MarkdownBlock } from './MarkdownBlock';

interface Props {
  source: string;
  codeFontSize: number;
}

export function Markdown({ source, codeFontSize }: Props) {
  return (
    <View style={styles.document}>
      {parseMarkdown(source).map((block, blockIndex) => (
        <MarkdownBlock key={blockIndex} block={block} codeFontSize={codeFontSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  document: { gap: SPACING.md },
});
