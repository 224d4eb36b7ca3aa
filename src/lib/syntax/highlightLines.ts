import type { Token, TokenKind } from './token';
import { tokenizePseudocode } from './tokenizePseudocode';
import { tokenizePython } from './tokenizePython';

export type CodeLanguage = 'pseudocode' | 'python' | 'text';

const TOKENIZERS: Record<CodeLanguage, (source: string) => Token[]> = {
  pseudocode: tokenizePseudocode,
  python: tokenizePython,
  text: source => [{ kind: 'identifier', text: source }],
};

const TAB_REPLACEMENT = '    ';

/**
 * Splits `source` into display lines of tokens. Tabs become spaces, and a final line break does
 * not start another line.
 */
export function highlightLines(source: string, language: CodeLanguage): Token[][] {
  const displaySource = source
    .replace(/\r\n?/g, '\n')
    .replace(/\n$/, '')
    .replace(/\t/g, TAB_REPLACEMENT);

  let line: Token[] = [];
  const lines = [line];
  const appendText = (kind: TokenKind, text: string, startsLine: boolean) => {
    if (startsLine) {
      line = [];
      lines.push(line);
    }
    if (text !== '') line.push({ kind, text });
  };

  for (const { kind, text } of TOKENIZERS[language](displaySource)) {
    text.split('\n').forEach((part, partIndex) => appendText(kind, part, partIndex > 0));
  }
  return lines;
}
