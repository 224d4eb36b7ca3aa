import { Text, type TextProps } from 'react-native';
import type { ColorRole } from '@/constants/colors';
import { getCodeTextStyle } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import type { Token, TokenKind } from '@/lib/syntax/token';

const TOKEN_COLORS: Partial<Record<TokenKind, ColorRole>> = {
  keyword: 'codeKeyword',
  function: 'codeFunction',
  string: 'codeString',
  number: 'codeNumber',
  comment: 'codeComment',
  operator: 'codeOperator',
};

interface Span {
  colorRole: ColorRole | undefined;
  text: string;
}

/** Each string and each Text is a native node, so neighbouring tokens of one colour are joined. */
function mergeTokens(tokens: readonly Token[]): Span[] {
  const spans: Span[] = [];
  for (const { kind, text } of tokens) {
    const colorRole = TOKEN_COLORS[kind];
    const lastSpan = spans[spans.length - 1];
    if (lastSpan && (kind === 'whitespace' || colorRole === lastSpan.colorRole)) {
      lastSpan.text += text;
    } else {
      spans.push({ colorRole, text });
    }
  }
  return spans;
}

interface Props extends TextProps {
  tokens: readonly Token[];
  fontSize: number;
}

/** Tokens in the default colour stay plain strings, which keeps the element count low. */
export function CodeLine({ tokens, fontSize, style, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <Text style={[getCodeTextStyle(fontSize), { color: colors.codeText }, style]} {...textProps}>
      {/* An empty Text has no height. */}
      {tokens.length === 0 && ' '}
      {mergeTokens(tokens).map(({ colorRole, text }, spanIndex) => {
        if (!colorRole) return text;
        return (
          <Text key={spanIndex} style={{ color: colors[colorRole] }}>
            {text}
          </Text>
        );
      })}
    </Text>
  );
}
