import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setAppState, setWindowSize } from '@test/device';
import { createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, moveSlider, pressButton, pressTab } from '@test/userActions';

const lesson = createLesson({
  algorithm: 'a ← 5\nb ← 4\nIF a > b THEN\n  OUTPUT a\nENDIF',
  python: '# Prints the larger.\na = 5\nb = 4\nif a > b:\n    print(a)',
});

function expectStepNumber(stepNumber) {
  expect(screen.getByText(/^Step \d+ of/)).toHaveTextContent(`Step ${stepNumber} of 4`);
}

beforeEach(() => renderApp('/stepper/bubble-sort', { lessons: [lesson] }));

it('steps forward', async () => {
  await pressButton('Next step');
  expectStepNumber(2);
});

it('steps back', async () => {
  await moveSlider('Step', 4);
  await pressButton('Previous step');
  expectStepNumber(3);
});

it('restarts', async () => {
  await moveSlider('Step', 4);
  await pressButton('Restart');
  expectStepNumber(1);
});

it.each([
  [0, 1000],
  [1, 500],
  [2, 250],
])('after %i speed changes plays a step in %i ms', async (changeCount, stepDurationMs) => {
  for (let index = 0; index < changeCount; index += 1) await pressButton(/^Speed/);
  await pressButton('Play');
  await advanceTime(stepDurationMs - 50);
  expectStepNumber(1);

  await advanceTime(50);

  expectStepNumber(2);
});

it.each([
  ['on Pause', () => pressButton('Pause')],
  ['when the app moves to the background', () => setAppState('background')],
])('stops playing %s', async (_, interruptPlayback) => {
  await pressButton('Play');

  await interruptPlayback();
  await advanceTime(2000);

  expectStepNumber(1);
});

it('stops at the last step and plays again from the first', async () => {
  await moveSlider('Step', 3);
  await pressButton('Play');
  await advanceTime(1000);
  expect(screen.getByText('Done')).toBeOnTheScreen();

  await pressButton('Play');

  expectStepNumber(1);
});

it('highlights the linked line in both panes', async () => {
  await moveSlider('Step', 3);

  expect(screen.getByTestId('active-algorithm-line')).toHaveTextContent(/^3\s*IF a > b THEN$/);
  expect(screen.getByTestId('active-python-line')).toHaveTextContent(/^4\s*if a > b:$/);
});

it('describes the step with its values', async () => {
  await moveSlider('Step', 3);
  expect(screen.getByTestId('step-caption')).toHaveTextContent('Is 5 > 4?True');
});

it('announces the step to screen readers', async () => {
  await moveSlider('Step', 3);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Is 5 > 4? True');
});

it.each([
  ['a small screen', { width: 320, height: 568 }],
  ['200% text', { width: 390, height: 844, fontScale: 2 }],
])('shows one code pane with a switch for %s', async (_, windowSize) => {
  setWindowSize(windowSize);
  expect(screen.queryByTestId('active-python-line')).toBeNull();

  await pressTab('Python');

  expect(screen.getByTestId('active-python-line')).toBeOnTheScreen();
});

it('hides the code on request and shows it again', async () => {
  await pressButton('Hide code');
  expect(screen.queryByTestId('active-algorithm-line')).toBeNull();

  await pressButton('Show code');

  expect(screen.getByTestId('active-algorithm-line')).toBeOnTheScreen();
});
