import { useLocalSearchParams } from 'expo-router';
import { LessonLoader } from '@/features/sync/components/LessonLoader';
import { Stepper } from './Stepper';

export function StepperScreen() {
  const { lessonId, step } = useLocalSearchParams<{ lessonId: string; step?: string }>();
  const stepNumber = Math.trunc(Number(step)) || 1;
  return (
    <LessonLoader lessonId={lessonId}>
      {(lesson, body) => (
        // The learner's inputs and position belong to one program, so an edit to it resets them.
        <Stepper
          key={body.algorithm}
          title={lesson.title}
          body={body}
          initialStepIndex={stepNumber - 1}
        />
      )}
    </LessonLoader>
  );
}
