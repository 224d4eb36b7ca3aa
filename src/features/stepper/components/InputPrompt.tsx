import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { describeStep, MAX_INPUT_LENGTH, type Run } from '@/lib/pseudocode';
import { StepSentence } from './StepSentence';
import { ValueField } from './ValueField';

interface Props {
  /** A run whose last step is waiting for input. */
  run: Run;
  isOpen: boolean;
  onSubmit: (line: string) => void;
  onCancel: () => void;
}

export function InputPrompt({ run, isOpen, onSubmit, onCancel }: Props) {
  const [text, setText] = useState('');
  const inputRef = useRef<TextInput>(null);
  // Programs usually print a question just before they read its answer.
  const lastOutputLine = run.output.trimEnd().split('\n').at(-1);

  // Android shows no keyboard for a field that is focused before its modal window is.
  const focusInput = () => setTimeout(() => inputRef.current?.focus(), TRANSITION_DURATION_MS);

  return (
    <Sheet isOpen={isOpen} onClose={onCancel} onShow={focusInput}>
      <Text role="heading" variant="heading">
        <StepSentence segments={describeStep(run, run.steps.length - 1).segments} />
      </Text>
      {lastOutputLine ? (
        <Text variant="code" color="textMuted" numberOfLines={4}>
          {lastOutputLine}
        </Text>
      ) : null}
      <ValueField
        ref={inputRef}
        label="Value"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onSubmit(text)}
        maxLength={MAX_INPUT_LENGTH}
        enterKeyHint="done"
      />
      <Button label="Enter" onPress={() => onSubmit(text)} />
    </Sheet>
  );
}
