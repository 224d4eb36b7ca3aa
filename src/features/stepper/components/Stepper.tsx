import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BackButton } from '@/components/ui/BackButton';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import type { LessonBody } from '@/features/catalog/types';
import { OfflineBanner } from '@/features/sync/components/OfflineBanner';
import { listInputs, runProgram } from '@/lib/pseudocode';
import { usePlayback } from '../hooks/usePlayback';
import { CodePanes } from './CodePanes';
import { InputEditor } from './InputEditor';
import { InputPrompt } from './InputPrompt';
import { PlaybackControls } from './PlaybackControls';
import { StatePanel } from './StatePanel';
import { StepCaption } from './StepCaption';

interface Props {
  title: string;
  body: LessonBody;
  initialStepIndex: number;
}

export function Stepper({ title, body, initialStepIndex }: Props) {
  const [inputs, setInputs] = useState<Record<string, string>>({});
  const [stdinLines, setStdinLines] = useState<string[]>([]);
  const [isPromptRequested, setIsPromptRequested] = useState(false);
  const [isCodeHidden, setIsCodeHidden] = useState(false);
  const run = useMemo(
    () => runProgram(body.algorithm, { inputs, stdinLines }),
    [body.algorithm, inputs, stdinLines]
  );
  const needsMoreInput = run.status === 'awaitingInput';
  const playback = usePlayback({ stepCount: run.steps.length, initialStepIndex, needsMoreInput });
  const { stepIndex } = playback;
  const isAwaitingInput = needsMoreInput && playback.isLastStep;

  const step = run.steps[stepIndex];
  if (!step || !run.program) {
    return (
      <MessageScreen
        icon="slash"
        title="This lesson can't be stepped through."
        description="Its pseudocode is written for reading, not for running."
      />
    );
  }

  const restartRun = () => {
    if (stdinLines.length > 0) setStdinLines([]);
    playback.seekToStep(0);
  };

  const applyInputs = (literalsByName: Record<string, string>) => {
    setInputs(literalsByName);
    restartRun();
  };

  const submitLine = (line: string) => {
    setStdinLines([...stdinLines, line]);
    setIsPromptRequested(false);
  };

  const cancelPrompt = () => {
    setIsPromptRequested(false);
    playback.seekToStep(stepIndex);
  };

  const requestInput = isAwaitingInput ? () => setIsPromptRequested(true) : undefined;

  return (
    <Screen>
      <TopBar>
        <BackButton label="Close" icon="x" />
        <Text
          role="heading"
          variant="bodyStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <InputEditor inputs={listInputs(run.program)} onRun={applyInputs} />
      </TopBar>
      <OfflineBanner />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <StatePanel run={run} stepIndex={stepIndex} />
        <StepCaption
          run={run}
          stepIndex={stepIndex}
          isAnnounced={!playback.isPlaying}
          onRequestInput={requestInput}
        />
        {!isCodeHidden && <CodePanes sources={body} algorithmLineNumber={step.lineNumber} />}
      </ScrollView>
      <PlaybackControls
        playback={playback}
        onRestart={restartRun}
        onRequestInput={requestInput}
        accessory={
          <IconButton
            label={isCodeHidden ? 'Show code' : 'Hide code'}
            variant="plain"
            onPress={() => setIsCodeHidden(!isCodeHidden)}
          >
            <Icon name={isCodeHidden ? 'minimize-2' : 'maximize-2'} size={18} color="textMuted" />
          </IconButton>
        }
      />
      {needsMoreInput && (
        <InputPrompt
          key={stdinLines.length}
          run={run}
          isOpen={isAwaitingInput && (isPromptRequested || playback.isPlaying)}
          onSubmit={submitLine}
          onCancel={cancelPrompt}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 0, marginLeft: SPACING.xs },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
});
