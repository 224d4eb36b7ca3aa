import { StyleSheet, View } from 'react-native';
import { InlineSpans } from '@/components/markdown/InlineSpans';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { PRESSED_SCALE } from '@/constants/motion';
import { useTheme } from '@/context/ThemeContext';
import { getPlainText, parseInline } from '@/lib/markdown/parseInline';

const ICON_SIZE = 18;

const STATE_APPEARANCES = {
  neutral: { background: 'background', border: 'background', foreground: 'text', icon: null },
  correct: {
    background: 'successMuted',
    border: 'success',
    foreground: 'success',
    icon: 'check-circle',
  },
  incorrect: { background: 'errorMuted', border: 'error', foreground: 'error', icon: 'x-circle' },
} as const;

export type AnswerState = keyof typeof STATE_APPEARANCES;

interface Props {
  answer: string;
  answerIndex: number;
  state: AnswerState;
  isChosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function AnswerOption({ answer, answerIndex, state, isChosen, disabled, onPress }: Props) {
  const { colors } = useTheme();
  const { background, border, foreground, icon } = STATE_APPEARANCES[state];
  const letter = String.fromCharCode('A'.charCodeAt(0) + answerIndex);
  const nodes = parseInline(answer);
  return (
    <ScalePressable
      role="radio"
      aria-label={state === 'neutral' ? getPlainText(nodes) : `${getPlainText(nodes)}, ${state}`}
      aria-checked={isChosen}
      disabled={disabled}
      pressedScale={PRESSED_SCALE.card}
      onPress={onPress}
      style={[styles.option, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      <Text variant="smallStrong" color={foreground}>
        {letter}
      </Text>
      <Text color={foreground} style={styles.answer}>
        <InlineSpans nodes={nodes} variant="body" hasCodeBackground={false} />
      </Text>
      <View style={styles.iconSlot}>
        {icon && <Icon name={icon} size={ICON_SIZE} color={foreground} />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  answer: { flex: 1 },
  // Reserved, so that the answer does not wrap differently once it is marked.
  iconSlot: { width: ICON_SIZE },
});
