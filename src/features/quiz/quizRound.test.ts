import { createQuestion } from '@test/factories';
import { createRound } from './quizRound';

it('puts the correct answer at every index over many rounds', () => {
  const question = createQuestion({ correctAnswer: 'a', incorrectAnswers: ['b', 'c'] });

  const { items } = createRound(Array(200).fill(question));

  expect(new Set(items.map(({ answers }) => answers.indexOf('a')))).toEqual(new Set([0, 1, 2]));
});
