import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

const TEXT_PROPS = {
  variant: 'captionStrong',
  color: 'textMuted',
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

interface Props {
  stepNumber: number;
  stepCount: number;
}

export function StepCounter({ stepNumber, stepCount }: Props) {
  return (
    <View>
      {/* The widest label reserves the space, so the slider does not resize under a finger. */}
      <Text aria-hidden {...TEXT_PROPS} style={styles.spacer}>
        Step {'0'.repeat(String(stepCount).length)} of {stepCount}
      </Text>
      <Text {...TEXT_PROPS} style={styles.label}>
        Step {stepNumber} of {stepCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { opacity: 0, paddingLeft: SPACING.xs },
  label: { position: 'absolute', left: 0, right: 0, textAlign: 'right' },
});
