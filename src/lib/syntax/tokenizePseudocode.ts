import type { Token, TokenKind } from './token';

export const KEYWORDS = new Set(
  `ALGORITHM FUNCTION PROCEDURE BEGIN END ENDALGORITHM ENDFUNCTION ENDPROCEDURE RETURN GLOBAL CALL
  RECORD NEW SWAP IF THEN ELSE ENDIF CASE OF WHEN OTHERWISE ENDCASE FOR EACH TO STEP DO ENDFOR NEXT
  WHILE ENDWHILE REPEAT UNTIL BREAK CONTINUE TRY EXCEPT ENDTRY RAISE INPUT OUTPUT
  OPENFILE READFILE WRITEFILE SEEK GETRECORD PUTRECORD CLOSEFILE
  DIV MOD AND OR NOT IN TRUE FALSE NULL INFINITY`.split(/\s+/)
);

/** Keywords only where they are not called: `FOR APPEND`, but `APPEND(items, 1)`. */
export const FILE_MODES = ['READ', 'WRITE', 'APPEND', 'RANDOM'] as const;
const FILE_MODE_WORDS = new Set<string>(FILE_MODES);

const KEYWORDS_BEFORE_FUNCTION = new Set('ALGORITHM FUNCTION PROCEDURE RECORD CALL NEW'.split(' '));

// ASCII letters, then the Unicode blocks of alphabets and ideographs.
const LETTERS = 'A-Za-z_\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u1FFF\\u3040-\\uD7FF';

interface TokenRule {
  kind: TokenKind;
  pattern: RegExp;
}

const DELIMITERS = new Set('()[]{},');

// The first match wins. An unclosed string ends with its line.
const TOKEN_RULES: readonly TokenRule[] = [
  { kind: 'whitespace', pattern: /\s+/y },
  { kind: 'identifier', pattern: new RegExp(`[${LETTERS}][${LETTERS}\\d]*`, 'y') },
  { kind: 'number', pattern: /(?:\d+(?:\.\d+)?|\.\d+)(?:[eE][+-]?\d+)?/y },
  { kind: 'comment', pattern: /\/\/[^\r\n]*/y },
  { kind: 'operator', pattern: /<[-=>]|[:>!=]=|[-−–+*/^%=≠<≤>≥←]/y },
  { kind: 'punctuation', pattern: /[.:]|[\uD800-\uDBFF][\uDC00-\uDFFF]/y },
  // The apostrophe of prose such as "the node's parent" opens no string.
  { kind: 'punctuation', pattern: /\b['’](?=[st]\s)/y },
  { kind: 'string', pattern: /"(?:[^"\\\r\n]+|\\.?)*"?/y },
  { kind: 'string', pattern: /'(?:[^'\\\r\n]+|\\.?)*'?/y },
  { kind: 'string', pattern: /[“”](?:[^“”"\\\r\n]+|\\.?)*[“”"]?/y },
  { kind: 'string', pattern: /[‘’](?:[^‘’'\\\r\n]+|\\.?)*[‘’']?/y },
];

const ARGUMENT_LIST_START = /[ \t]*\(/y;

function isVisibleAscii(character: string): boolean {
  return character > ' ' && character <= '~';
}

/** The token that starts at `offset`. Every word is an `identifier` here. */
export function readToken(source: string, offset: number): Token {
  const character = source.charAt(offset);
  // Over half of all tokens are one space or one delimiter, and Hermes is slow to start a pattern.
  if (character === ' ' && isVisibleAscii(source.charAt(offset + 1))) {
    return { kind: 'whitespace', text: character };
  }
  if (DELIMITERS.has(character)) return { kind: 'punctuation', text: character };

  for (const { kind, pattern } of TOKEN_RULES) {
    pattern.lastIndex = offset;
    if (pattern.test(source)) return { kind, text: source.slice(offset, pattern.lastIndex) };
  }
  return { kind: 'punctuation', text: character };
}

function classifyWord(word: string, previousText: string, isCalled: boolean): TokenKind {
  if (KEYWORDS.has(word)) return 'keyword';
  if (isCalled || KEYWORDS_BEFORE_FUNCTION.has(previousText)) return 'function';
  return FILE_MODE_WORDS.has(word) ? 'keyword' : 'identifier';
}

/** Accepts any text, in time linear in its length. */
export function tokenizePseudocode(source: string): Token[] {
  const tokens: Token[] = [];
  let previousText = '';
  let offset = 0;
  while (offset < source.length) {
    const token = readToken(source, offset);
    offset += token.text.length;
    if (token.kind === 'identifier') {
      ARGUMENT_LIST_START.lastIndex = offset;
      token.kind = classifyWord(token.text, previousText, ARGUMENT_LIST_START.test(source));
    }
    if (token.kind !== 'whitespace' || token.text.includes('\n')) previousText = token.text;
    tokens.push(token);
  }
  return tokens;
}
