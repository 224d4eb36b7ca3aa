import type { Question } from '@/features/catalog/types';

export interface QuizItem {
  question: Question;
  /** The correct and incorrect answers in display order. */
  answers: string[];
}

/** One pass over a set of questions. The questions missed in it make up the next round. */
export interface QuizRound {
  items: QuizItem[];
  /** The learner's answer to each item so far. */
  chosenAnswers: string[];
  /** Equals `items.length` once the round is over. */
  itemIndex: number;
}

function shuffleAnswers({ correctAnswer, incorrectAnswers }: Question): string[] {
  return [correctAnswer, ...incorrectAnswers]
    .map(answer => ({ answer, sortKey: Math.random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ answer }) => answer);
}

export function createRound(questions: readonly Question[]): QuizRound {
  const items = questions.map(question => ({ question, answers: shuffleAnswers(question) }));
  return { items, chosenAnswers: [], itemIndex: 0 };
}

/** Only the first answer to an item counts. */
export function chooseAnswer(round: QuizRound, answer: string): QuizRound {
  if (round.chosenAnswers.length > round.itemIndex) return round;
  return { ...round, chosenAnswers: [...round.chosenAnswers, answer] };
}

export function advanceRound(round: QuizRound): QuizRound {
  return { ...round, itemIndex: round.chosenAnswers.length };
}

/** The questions that are unanswered or were answered incorrectly. */
export function getUnsolvedQuestions({ items, chosenAnswers }: QuizRound): Question[] {
  return items
    .map(({ question }) => question)
    .filter((question, itemIndex) => chosenAnswers[itemIndex] !== question.correctAnswer);
}
