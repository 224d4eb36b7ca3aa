import { Linking, StyleSheet, Text } from 'react-native';
import { presentToast } from '@/components/ui/toastStore';
import { FONTS, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import type { InlineNode } from '@/lib/markdown/parseInline';

const CODE_SIZE_RATIO = 0.9;

function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    presentToast({ message: "Couldn't open the link", icon: 'alert-circle' })
  );
}

interface Props {
  nodes: readonly InlineNode[];
  /** The variant of the enclosing Text. */
  variant: TextVariant;
  hasCodeBackground?: boolean;
}

export function InlineSpans({ nodes, variant, hasCodeBackground = true }: Props) {
  const { colors } = useTheme();
  const codeStyle = [
    styles.code,
    { fontSize: TEXT_STYLES[variant].fontSize * CODE_SIZE_RATIO },
    hasCodeBackground && { backgroundColor: colors.surfaceMuted },
  ];

  function renderNode(node: InlineNode, nodeIndex: number) {
    switch (node.kind) {
      case 'text':
        return node.text;
      case 'code':
        return (
          <Text key={nodeIndex} style={codeStyle}>
            {node.text}
          </Text>
        );
      case 'link':
        return (
          <Text
            key={nodeIndex}
            role="link"
            onPress={() => openLink(node.url)}
            style={[styles.link, { color: colors.accentText }]}
          >
            {node.children.map(renderNode)}
          </Text>
        );
      case 'strong':
      case 'emphasis':
        return (
          <Text key={nodeIndex} style={styles[node.kind]}>
            {node.children.map(renderNode)}
          </Text>
        );
    }
  }

  return nodes.map(renderNode);
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.code, borderRadius: 4 },
  strong: { fontFamily: FONTS.semibold },
  emphasis: { fontFamily: FONTS.italic },
  link: { textDecorationLine: 'underline' },
});
