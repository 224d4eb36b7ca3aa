export const EPOCH = '1970-01-01T00:00:00Z';

export const QUESTION = {
  prompt: 'How many passes?',
  correctAnswer: 'Two',
  incorrectAnswers: ['One', 'Three'],
  explanation: 'The second pass makes no swap.',
};
