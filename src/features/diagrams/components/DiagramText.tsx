import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColorRole } from '@/constants/colors';
import { measureText } from '../layout/scene';

const LINE_HEIGHT_RATIO = 1.3;
/** Spare width, so that a platform's rounding never wraps or cuts the text. */
const WIDTH_TOLERANCE = 2;

interface Props {
  text: string;
  fontSize: number;
  color: ColorRole;
  style?: StyleProp<TextStyle>;
}

/** One line of code text. It ignores the system font scale, which scales the whole diagram. */
export function DiagramText({ text, fontSize, color, style }: Props) {
  const size = {
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    minWidth: measureText(text.length, fontSize) + WIDTH_TOLERANCE,
  };
  return (
    <Text variant="code" color={color} allowFontScaling={false} style={[styles.text, size, style]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', includeFontPadding: false },
});
