import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { BlockNode } from '@/lib/markdown/parseMarkdown';
import { CodeFence } from './CodeFence';
import { InlineSpans } from './InlineSpans';

interface Props {
  block: BlockNode;
  codeFontSize: number;
  isQuoted?: boolean;
}

export function MarkdownBlock({ block, codeFontSize, isQuoted = false }: Props) {
  const { colors } = useTheme();
  const textVariant = isQuoted ? 'small' : 'body';

  const renderChildren = (children: BlockNode[]) =>
    children.map((child, childIndex) => (
      <MarkdownBlock
        key={childIndex}
        block={child}
        codeFontSize={codeFontSize}
        isQuoted={isQuoted || block.kind === 'quote'}
      />
    ));

  switch (block.kind) {
    case 'heading': {
      const variant = block.level <= 2 ? 'heading' : 'bodyStrong';
      return (
        <Text role="heading" variant={variant} style={styles.heading}>
          <InlineSpans nodes={block.content} variant={variant} hasCodeBackground={false} />
        </Text>
      );
    }
    case 'paragraph':
      return (
        <Text variant={textVariant}>
          <InlineSpans nodes={block.content} variant={textVariant} hasCodeBackground={!isQuoted} />
        </Text>
      );
    case 'fence':
      return (
        <CodeFence source={block.source} languageName={block.language} fontSize={codeFontSize} />
      );
    case 'quote':
      return (
        <View style={[styles.quote, { backgroundColor: colors.accentMuted }]}>
          <View style={[styles.quoteMarker, { backgroundColor: colors.accent }]} />
          {renderChildren(block.blocks)}
        </View>
      );
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map((itemBlocks, itemIndex) => (
            <View key={itemIndex} role="listitem" style={styles.listItem}>
              <Text variant={textVariant} color="accentText">
                {block.startNumber === null ? '•' : `${block.startNumber + itemIndex}.`}
              </Text>
              <View style={styles.listItemContent}>{renderChildren(itemBlocks)}</View>
            </View>
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
  quote: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  quoteMarker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listItemContent: { flex: 1, gap: SPACING.sm },
});
