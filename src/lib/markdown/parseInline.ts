export type InlineNode =
  | { kind: 'text' | 'code'; text: string }
  | { kind: 'strong' | 'emphasis'; children: InlineNode[] }
  | { kind: 'link'; url: string; children: InlineNode[] };

interface InlineRule {
  /** Sticky, with two capture groups at most. */
  pattern: RegExp;
  /** Emphasis opens only at the start of a word, so `w*h*d` and `max_heap_size` stay text. */
  requiresWordStart?: boolean;
  createNode: (firstGroup: string, secondGroup: string) => InlineNode;
}

// Span lengths are bounded so that unclosed delimiters cost linear time in total.
const RULES: InlineRule[] = [
  { pattern: /\\([\\`*_[\]#>])/y, createNode: text => ({ kind: 'text', text }) },
  {
    pattern: /(`{1,2})(?!`)(.{1,500}?)\1/y,
    createNode: (_, text) => ({ kind: 'code', text }),
  },
  {
    pattern: /\[([^[\]]{1,500})\]\((https:\/\/(?:[^\s()]|\([^\s()]*\)){1,2000})\)/y,
    createNode: (label, url) => ({ kind: 'link', url, children: parseInline(label) }),
  },
  {
    pattern: /\*\*(?!\s|\*\*)(.{0,500}?\S)\*\*(?![\w*(])/y,
    requiresWordStart: true,
    createNode: text => ({ kind: 'strong', children: parseInline(text) }),
  },
  {
    pattern: /([*_])(?![\s*_])(.{0,500}?[^\s*_])\1(?![\w*(])/y,
    requiresWordStart: true,
    createNode: (_, text) => ({ kind: 'emphasis', children: parseInline(text) }),
  },
];

const DELIMITER_CHARACTERS = '\\`[*_';
const WORD_START_PREFIX = /^$|[\s(["'“‘—–]/;

function matchNode(source: string, index: number): { node: InlineNode; length: number } | null {
  if (!DELIMITER_CHARACTERS.includes(source.charAt(index))) return null;
  for (const { pattern, requiresWordStart, createNode } of RULES) {
    if (requiresWordStart && !WORD_START_PREFIX.test(source.charAt(index - 1))) continue;
    pattern.lastIndex = index;
    const match = pattern.exec(source);
    if (match) return { node: createNode(match[1] ?? '', match[2] ?? ''), length: match[0].length };
  }
  return null;
}

/** Parses code spans, emphasis and `https:` links. Everything else, HTML included, stays text. */
export function parseInline(source: string): InlineNode[] {
  const nodes: InlineNode[] = [];
  let textStart = 0;
  let index = 0;
  const flushText = () => {
    if (index > textStart) nodes.push({ kind: 'text', text: source.slice(textStart, index) });
  };

  while (index < source.length) {
    const match = matchNode(source, index);
    if (!match) {
      index += 1;
      continue;
    }
    flushText();
    nodes.push(match.node);
    index += match.length;
    textStart = index;
  }
  flushText();
  return nodes;
}

/** The text that a reader sees, without delimiters. */
export function getPlainText(nodes: readonly InlineNode[]): string {
  return nodes.map(node => ('text' in node ? node.text : getPlainText(node.children))).join('');
}
