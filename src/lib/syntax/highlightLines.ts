import type { Token } from './token';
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
  for (const token of TOKENIZERS[language](displaySource)) {
    if (token.text !== '' && !token.text.includes('\n')) {
      line.push(token);
      continue;
    }
    token.text.split('\n').forEach((text, partIndex) => {
      if (partIndex > 0) {
        line = [];
        lines.push(line);
      }
      if (text !== '') line.push({ kind: token.kind, text });
    });
  }
  return lines;
}
