import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { LessonSummary, Question } from '@/features/catalog/types';
import {
  completeLesson,
  resetLesson,
  useIsLessonComplete,
} from '@/features/progress/progressStore';
import { playSuccessHaptic } from '@/lib/haptics';
import { CompletionCard } from './CompletionCard';
import { QuizCard } from './QuizCard';

interface Props {
  lessonId: string;
  questions: readonly Question[];
  nextLesson: LessonSummary | undefined;
}

/** The quiz, its substitute for a lesson without questions, or the completion state. */
export function LessonQuiz({ lessonId, questions, nextLesson }: Props) {
  const isComplete = useIsLessonComplete(lessonId);
  // True during a retake, and while the feedback on the answer that completed the lesson shows.
  const [isQuizOpen, setIsQuizOpen] = useState(false);
  const hasQuestions = questions.length > 0;

  const showCompletion = () => {
    setIsQuizOpen(false);
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility('Lesson complete');
  };

  const markComplete = () => {
    completeLesson(lessonId);
    showCompletion();
  };

  const handleSolved = () => {
    setIsQuizOpen(true);
    completeLesson(lessonId);
  };

  if (hasQuestions && (isQuizOpen || !isComplete)) {
    return (
      <QuizCard
        // The quiz restarts if a sync changes the questions.
        key={JSON.stringify(questions)}
        questions={questions}
        onSolved={handleSolved}
        onFinish={showCompletion}
      />
    );
  }
  if (!isComplete) {
    return (
      <Button
        label="Mark complete"
        variant="secondary"
        icon={<Icon name="check-circle" size={18} />}
        onPress={markComplete}
      />
    );
  }
  return (
    <CompletionCard
      nextLesson={nextLesson}
      onRetake={hasQuestions ? () => setIsQuizOpen(true) : undefined}
      onReset={() => resetLesson(lessonId)}
    />
  );
}
