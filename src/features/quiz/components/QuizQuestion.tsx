import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { InlineSpans } from '@/components/markdown/InlineSpans';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { getPlainText, parseInline } from '@/lib/markdown/parseInline';
import type { QuizItem } from '../quizRound';
import { AnswerOption, type AnswerState } from './AnswerOption';

const CORRECT_FEEDBACK = {
  label: 'Correct.',
  color: 'success',
  playHaptic: playSuccessHaptic,
} as const;
const INCORRECT_FEEDBACK = {
  label: 'Not quite.',
  color: 'error',
  playHaptic: playErrorHaptic,
} as const;

interface Props {
  item: QuizItem;
  chosenAnswer: string | undefined;
  onAnswer: (answer: string) => void;
}

export function QuizQuestion({ item: { question, answers }, chosenAnswer, onAnswer }: Props) {
  const explanation = parseInline(question.explanation);

  const getFeedback = (answer: string) =>
    answer === question.correctAnswer ? CORRECT_FEEDBACK : INCORRECT_FEEDBACK;

  const getAnswerState = (answer: string): AnswerState => {
    if (chosenAnswer === undefined) return 'neutral';
    if (answer === question.correctAnswer) return 'correct';
    return answer === chosenAnswer ? 'incorrect' : 'neutral';
  };

  const handleAnswer = (answer: string) => {
    const { label, playHaptic } = getFeedback(answer);
    playHaptic();
    AccessibilityInfo.announceForAccessibility(`${label} ${getPlainText(explanation)}`);
    onAnswer(answer);
  };

  const feedback = chosenAnswer === undefined ? null : getFeedback(chosenAnswer);
  return (
    <>
      <Text variant="bodyStrong">
        <InlineSpans nodes={parseInline(question.prompt)} variant="bodyStrong" />
      </Text>
      <View role="radiogroup" aria-label="Answers" style={styles.answers}>
        {answers.map((answer, answerIndex) => (
          <AnswerOption
            key={answerIndex}
            answer={answer}
            answerIndex={answerIndex}
            state={getAnswerState(answer)}
            isChosen={answer === chosenAnswer}
            disabled={chosenAnswer !== undefined}
            onPress={() => handleAnswer(answer)}
          />
        ))}
      </View>
      {feedback && (
        <Text variant="small" color="textMuted">
          <Text variant="smallStrong" color={feedback.color}>
            {feedback.label}
          </Text>{' '}
          <InlineSpans nodes={explanation} variant="small" hasCodeBackground={false} />
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SPACING.sm },
});
