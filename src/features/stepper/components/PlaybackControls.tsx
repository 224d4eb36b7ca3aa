import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { SolidIcon } from '@/components/ui/SolidIcon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import type { Playback } from '../hooks/usePlayback';
import { useStepperLayout } from '../hooks/useStepperLayout';
import { StepCounter } from './StepCounter';

const BUTTON_SIZE = 48;
const LARGE_PLAY_BUTTON_SIZE = 60;

interface Props {
  playback: Playback;
  onRestart: () => void;
  /** Present while the step is waiting for input; it replaces stepping forward. */
  onRequestInput?: () => void;
  /** A button at the end of the slider's row. */
  accessory: ReactNode;
}

export function PlaybackControls({ playback, onRestart, onRequestInput, accessory }: Props) {
  const { colors } = useTheme();
  const { stepIndex, stepCount, isLastStep, isPlaying, speed, seekToStep } = playback;
  const playButtonSize = useStepperLayout().showsBothPanes ? LARGE_PLAY_BUTTON_SIZE : BUTTON_SIZE;

  return (
    <BottomBar>
      <View style={styles.row}>
        <Slider
          label="Step"
          value={stepIndex + 1}
          minimumValue={1}
          maximumValue={Math.max(2, stepCount)}
          onChange={stepNumber => seekToStep(stepNumber - 1)}
        />
        <StepCounter stepNumber={stepIndex + 1} stepCount={stepCount} />
        {accessory}
      </View>
      <View style={styles.row}>
        <ControlButton label="Restart" onPress={onRestart}>
          <Icon name="rotate-ccw" />
        </ControlButton>
        <ControlButton
          label="Previous step"
          disabled={stepIndex === 0}
          onPress={() => seekToStep(stepIndex - 1)}
        >
          <SolidIcon name="skip-back" />
        </ControlButton>
        <IconButton
          label={isPlaying ? 'Pause' : 'Play'}
          variant="plain"
          onPress={playback.togglePlayback}
          style={{ width: playButtonSize, height: playButtonSize, backgroundColor: colors.accent }}
        >
          <SolidIcon name={isPlaying ? 'pause' : 'play'} size={28} color="onAccent" />
        </IconButton>
        <ControlButton
          label="Next step"
          disabled={isLastStep && !onRequestInput}
          onPress={onRequestInput ?? (() => seekToStep(stepIndex + 1))}
        >
          <SolidIcon name="skip-forward" />
        </ControlButton>
        <ControlButton label={`Speed: ${speed}×`} onPress={playback.cycleSpeed}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {speed}×
          </Text>
        </ControlButton>
      </View>
    </BottomBar>
  );
}

interface ControlButtonProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function ControlButton(props: ControlButtonProps) {
  const { colors } = useTheme();
  return (
    <IconButton
      variant="plain"
      style={[
        styles.button,
        { backgroundColor: colors.background },
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 20,
  },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
  disabled: { opacity: 0.35 },
});
