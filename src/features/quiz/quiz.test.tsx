import { screen } from '@testing-library/react-native';
import { createLesson, createQuestion } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl, pressTab, pullToRefresh } from '@test/userActions';

const LESSON_URL = '/lesson/bubble-sort';

const questions = ['First?', 'Second?'].map(prompt =>
  createQuestion({
    prompt,
    correctAnswer: 'Right',
    incorrectAnswers: ['Wrong', 'Other'],
    explanation: 'Because.',
  })
);
const lessons = [
  createLesson({ questions }),
  createLesson({ id: 'heap-sort', title: 'Heap sort', order: 2 }),
];

async function answerAndAdvance(answer) {
  await pressControl('radio', answer);
  await pressButton(/^(Next question|See result|Finish)$/);
}

function getAnswerLabels() {
  return screen.getAllByRole('radio').map(option => option.props.accessibilityLabel);
}

let app;
beforeEach(async () => {
  app = await renderApp(LESSON_URL, { lessons });
});

it('shows one question at a time', () => {
  expect(screen.getByText('First?')).toBeOnTheScreen();
  expect(screen.queryByText('Second?')).toBeNull();
});

it('keeps the order of the answers while the question is open', async () => {
  const expectedLabels = getAnswerLabels();

  await pressTab('Python');
  app.api.updateLesson('bubble-sort', { summary: 'Edited.' });
  await pullToRefresh();

  expect(getAnswerLabels()).toEqual(expectedLabels);
});

it.each([
  ['Right', 'Correct. Because.'],
  ['Wrong', 'Not quite. Because.'],
])('answers %j with the feedback %j', async (answer, feedback) => {
  await pressControl('radio', answer);
  expect(screen.getByText(feedback)).toBeOnTheScreen();
});

it('labels the chosen and the correct answer after a mistake', async () => {
  await pressControl('radio', 'Wrong');
  expect(getAnswerLabels().sort()).toEqual(['Other', 'Right, correct', 'Wrong, incorrect']);
});

it('does not accept a second answer to a question', async () => {
  await pressControl('radio', 'Wrong');
  await pressControl('radio', 'Right, correct');
  expect(screen.getByText('Not quite.')).toBeOnTheScreen();
});

it('stores the completion with the last correct answer', async () => {
  await answerAndAdvance('Right');
  await pressControl('radio', 'Right');

  await app.launch(LESSON_URL);

  expect(screen.getByText('Lesson complete')).toBeOnTheScreen();
});

it('skips a malformed question and keeps the others', async () => {
  const consoleWarning = jest.spyOn(console, 'warn').mockImplementation(() => {});
  app.api.updateLesson('bubble-sort', { questions: [{ prompt: 'No answers' }, questions[1]] });

  await pullToRefresh();

  expect(screen.getByText('Second?')).toBeOnTheScreen();
  consoleWarning.mockRestore();
});

describe('after a missed question', () => {
  beforeEach(async () => {
    await answerAndAdvance('Right');
    await answerAndAdvance('Wrong');
  });

  it('shows the score instead of completing the lesson', () => {
    expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();
  });

  it('asks only that question again', async () => {
    await pressButton('Try it again');

    expect(screen.getByText('Second?')).toBeOnTheScreen();
    expect(screen.getByText('Question 1 of 1')).toBeOnTheScreen();
  });

  it('completes the lesson when it is answered correctly', async () => {
    await pressButton('Try it again');
    await answerAndAdvance('Right');
    expect(screen.getByText('Lesson complete')).toBeOnTheScreen();
  });
});

describe('after completion', () => {
  beforeEach(async () => {
    await answerAndAdvance('Right');
    await answerAndAdvance('Right');
  });

  it('offers the next lesson', async () => {
    await pressButton('Next lesson');
    expect(screen.getByRole('heading', { name: 'Heap sort' })).toBeOnTheScreen();
  });

  it('stays complete after a mistake in a retake', async () => {
    await pressButton('Retake quiz');
    await answerAndAdvance('Wrong');

    await app.launch(LESSON_URL);

    expect(screen.getByText('Lesson complete')).toBeOnTheScreen();
  });

  it('returns to the first question after a reset', async () => {
    await pressButton('Reset lesson');
    await app.launch(LESSON_URL);
    expect(screen.getByText('Question 1 of 2')).toBeOnTheScreen();
  });
});

it('completes a lesson without questions through Mark complete', async () => {
  await pressButton('Next: Heap sort');
  await pressButton('Mark complete');
  expect(screen.getByText('Lesson complete')).toBeOnTheScreen();
});
