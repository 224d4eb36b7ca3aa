import { screen, within } from '@testing-library/react-native';
import { createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { moveSlider, pressTab, reportLayout } from '@test/userActions';

const FACTORIAL = `FUNCTION Factorial(n)
BEGIN
  IF n = 1 THEN
    RETURN 1
  ENDIF
  RETURN n * Factorial(n - 1)
END
OUTPUT Factorial(2)`;

async function renderLastStep(algorithm, panelLabel = 'Data') {
  await renderApp('/stepper/bubble-sort?step=99999', { lessons: [createLesson({ algorithm })] });
  reportLayout('state-panel', { width: 356, height: 220 });
  await pressTab(panelLabel);
  return screen.getByTestId('state-panel');
}

describe('trace table', () => {
  const program = 'total ← 0\nFOR i ← 1 TO 2 DO\n  total ← total + i\nENDFOR\nOUTPUT total';

  function getRowLabels() {
    return screen
      .getAllByLabelText(/^Line \d/)
      .map(row => row.props.accessibilityLabel ?? row.props['aria-label']);
  }

  it('has a row for each change and each output', async () => {
    await renderLastStep(program, 'Trace table');

    expect(getRowLabels()).toEqual([
      'Line 1, total 0',
      'Line 2, i 1',
      'Line 3, total 1',
      'Line 2, i 2',
      'Line 3, total 3',
      'Line 5, Output 3',
    ]);
  });

  it('ends at the current step', async () => {
    await renderLastStep(program, 'Trace table');
    await moveSlider('Step', 2);
    expect(getRowLabels()).toEqual(['Line 1, total 0', 'Line 2, i 1']);
  });
});

describe('calls', () => {
  it('lists arguments and return values', async () => {
    const panel = await renderLastStep(FACTORIAL, 'Calls');
    expect(panel).toHaveTextContent('Factorial(2)→ 2Factorial(1)→ 1');
  });

  it('shows no return value before a call has returned', async () => {
    const panel = await renderLastStep(FACTORIAL, 'Calls');
    await moveSlider('Step', 5);
    expect(panel).toHaveTextContent('Factorial(2)WaitingFactorial(1)Running');
  });

  it('says when a program makes none', async () => {
    await renderLastStep('OUTPUT 1', 'Calls');
    expect(screen.getByText('This program makes no calls.')).toBeOnTheScreen();
  });
});

describe('output', () => {
  it('shows only what has been printed so far', async () => {
    const panel = await renderLastStep('OUTPUT "first"\nOUTPUT "second"', 'Output');
    await moveSlider('Step', 1);
    expect(panel).toHaveTextContent('first');
  });

  it('shows the contents of files', async () => {
    const panel = await renderLastStep(
      'OPENFILE "log.txt" FOR WRITE\nWRITEFILE "log.txt", "Started"',
      'Output'
    );

    expect(within(panel).getByText('log.txt')).toBeOnTheScreen();
    expect(within(panel).getByText('Started')).toBeOnTheScreen();
  });
});

it("draws the program's data", async () => {
  const panel = await renderLastStep('items ← [41, 42]');
  expect(panel).toHaveTextContent(/items.*41.*42/);
});

it('shows a run-time error with its line', async () => {
  await renderLastStep('items ← [1]\nOUTPUT items[3]');
  expect(screen.getByTestId('step-caption')).toHaveTextContent(/^Line 2: .*3/);
});

it('shows the step limit at the end of an endless loop', async () => {
  await renderLastStep('WHILE TRUE DO\n  x ← 1\nENDWHILE');
  expect(screen.getByTestId('step-caption')).toHaveTextContent(/20,000 steps/);
});

it('explains a link to a lesson that cannot run', async () => {
  await renderApp('/stepper/bubble-sort', {
    lessons: [createLesson({ algorithm: 'Sort it somehow' })],
  });
  expect(screen.getByText("This lesson can't be stepped through.")).toBeOnTheScreen();
});

it('highlights every line of a statement that continues inside brackets', async () => {
  await renderLastStep('x ← MAX(1,\n  2)');
  expect(screen.getByTestId('active-algorithm-line')).toHaveTextContent(/MAX\(1,.*2\)$/);
});

it('shows only the end of very long output', async () => {
  const panel = await renderLastStep('FOR i ← 1 TO 1000 DO\n  OUTPUT i\nENDFOR', 'Output');
  expect(panel).toHaveTextContent(/^\(earlier text not shown\) 851 .* 1000$/);
});
