import { useEffect, useState } from 'react';
import { useOnScreenHidden } from '@/hooks/useOnScreenHidden';

const BASE_STEP_DURATION_MS = 1000;
const NEXT_SPEED = { 1: 2, 2: 4, 4: 1 } as const;

export interface Playback {
  stepIndex: number;
  stepCount: number;
  isLastStep: boolean;
  isPlaying: boolean;
  speed: number;
  /** Pauses at `stepIndex`. */
  seekToStep: (stepIndex: number) => void;
  togglePlayback: () => void;
  cycleSpeed: () => void;
}

interface PlaybackOptions {
  stepCount: number;
  initialStepIndex: number;
  /** True if input will add steps. Playback then waits at the last step instead of ending. */
  needsMoreInput: boolean;
}

export function usePlayback({
  stepCount,
  initialStepIndex,
  needsMoreInput,
}: PlaybackOptions): Playback {
  const clampStepIndex = (index: number) => Math.max(0, Math.min(index, stepCount - 1));
  const [requestedStepIndex, setRequestedStepIndex] = useState(clampStepIndex(initialStepIndex));
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const [speed, setSpeed] = useState<keyof typeof NEXT_SPEED>(1);

  const stepIndex = clampStepIndex(requestedStepIndex);
  const isLastStep = stepIndex >= stepCount - 1;
  const isPlaying = isPlayRequested && (!isLastStep || needsMoreInput);

  useOnScreenHidden(() => setIsPlayRequested(false));

  useEffect(() => {
    if (!isPlaying || isLastStep) return;
    const timer = setTimeout(
      () => setRequestedStepIndex(stepIndex + 1),
      BASE_STEP_DURATION_MS / speed
    );
    return () => clearTimeout(timer);
  }, [isPlaying, isLastStep, stepIndex, speed]);

  return {
    stepIndex,
    stepCount,
    isLastStep,
    isPlaying,
    speed,
    seekToStep: index => {
      setIsPlayRequested(false);
      setRequestedStepIndex(index);
    },
    togglePlayback: () => {
      if (isLastStep && !needsMoreInput) setRequestedStepIndex(0);
      setIsPlayRequested(!isPlaying);
    },
    cycleSpeed: () => setSpeed(NEXT_SPEED[speed]),
  };
}
