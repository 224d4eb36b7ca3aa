import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Question } from '@/features/catalog/types';
import { getPlainText, parseInline } from '@/lib/markdown/parseInline';
import {
  advanceRound,
  chooseAnswer,
  createRound,
  getUnsolvedQuestions,
  type QuizRound,
} from '../quizRound';
import { QuizQuestion } from './QuizQuestion';
import { RoundResult } from './RoundResult';

interface Props {
  questions: readonly Question[];
  /** Called as soon as every question has been answered correctly. */
  onSolved: () => void;
  /** Called when the learner leaves the feedback on the last answer. */
  onFinish: () => void;
}

export function QuizCard({ questions, onSolved, onFinish }: Props) {
  const [round, setRound] = useState(() => createRound(questions));
  const { items, itemIndex } = round;
  const item = items[itemIndex];
  const chosenAnswer = round.chosenAnswers[itemIndex];
  const unsolvedQuestions = getUnsolvedQuestions(round);

  const submitAnswer = (answer: string) => {
    const nextRound = chooseAnswer(round, answer);
    setRound(nextRound);
    if (getUnsolvedQuestions(nextRound).length === 0) onSolved();
  };

  const showRound = (nextRound: QuizRound) => {
    setRound(nextRound);
    const prompt = nextRound.items[nextRound.itemIndex]?.question.prompt;
    if (prompt) AccessibilityInfo.announceForAccessibility(getPlainText(parseInline(prompt)));
  };

  const advanceLabel = itemIndex < items.length - 1 ? 'Next question' : 'See result';
  const advanceButton =
    unsolvedQuestions.length === 0 ? (
      <Button label="Finish" onPress={onFinish} />
    ) : (
      <Button label={advanceLabel} onPress={() => showRound(advanceRound(round))} />
    );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge label="Quiz" tone="accent" />
        {item && (
          <Text variant="caption" color="textMuted">
            Question {itemIndex + 1} of {items.length}
          </Text>
        )}
      </View>
      {item ? (
        <QuizQuestion item={item} chosenAnswer={chosenAnswer} onAnswer={submitAnswer} />
      ) : (
        <RoundResult
          questionCount={questions.length}
          missedCount={unsolvedQuestions.length}
          onRetry={() => showRound(createRound(unsolvedQuestions))}
        />
      )}
      {chosenAnswer !== undefined && advanceButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
