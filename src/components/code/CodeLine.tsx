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
      {tokens.map(({ kind, text }, tokenIndex) => {
        const colorRole = TOKEN_COLORS[kind];
        if (!colorRole) return text;
        return (
          <Text key={tokenIndex} style={{ color: colors[colorRole] }}>
            {text}
          </Text>
        );
      })}
    </Text>
  );
}
