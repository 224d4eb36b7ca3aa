import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeStep, type Run, type StepDescription } from '@/lib/pseudocode';
import { StepSentence } from './StepSentence';

function describeError({ lineNumber, message }: NonNullable<Run['error']>): StepDescription {
  return { segments: [{ kind: 'plain', text: `Line ${lineNumber}: ${message}` }] };
}

interface Props {
  run: Run;
  stepIndex: number;
  /** Whether screen readers announce the sentence. */
  isAnnounced: boolean;
  /** Present while the step is waiting for input. */
  onRequestInput?: () => void;
}

export function StepCaption({ run, stepIndex, isAnnounced, onRequestInput }: Props) {
  const { colors } = useTheme();
  const isLastStep = stepIndex === run.steps.length - 1;
  const error = isLastStep ? run.error : undefined;
  const { segments, outcome } = error ? describeError(error) : describeStep(run, stepIndex);
  const outcomeLabel = outcome ? 'True' : 'False';

  const sentence = segments.map(({ text }) => text).join('');
  const announcement = outcome === undefined ? sentence : `${sentence} ${outcomeLabel}`;
  useAnnouncement(isAnnounced ? announcement : undefined);

  return (
    <View
      testID="step-caption"
      style={[
        styles.container,
        { backgroundColor: error ? colors.errorMuted : colors.accentMuted },
      ]}
    >
      <Text variant="small" color={error ? 'error' : 'text'} style={styles.sentence}>
        <StepSentence segments={segments} />
      </Text>
      {outcome !== undefined && <Badge label={outcomeLabel} tone={outcome ? 'success' : 'error'} />}
      {isLastStep && run.status === 'completed' && (
        <Badge label="Done" icon="check" tone="accent" />
      )}
      {onRequestInput && <Chip label="Enter value" variant="selected" onPress={onRequestInput} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines fit, so that the layout stays still from one step to the next.
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
  sentence: { flexGrow: 1, flexBasis: '50%' },
});
