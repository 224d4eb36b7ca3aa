import { fireEvent, screen } from '@testing-library/react-native';
import { createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressTab } from '@test/userActions';

const algorithm = 'total ← 40\nIF total > 0 THEN\n  OUTPUT total + 2\nENDIF';
const python = '# Adds two.\ntotal = 40\nif total > 0:\n    print(\n        total + 2\n    )';

function renderProgram(overrides = {}) {
  return renderApp('/lesson/bubble-sort', {
    lessons: [createLesson({ algorithm, python, ...overrides })],
  });
}

describe('output', () => {
  it.each(['Algorithm', 'Python'])('shows under the %s view', async viewLabel => {
    await renderProgram();
    await pressTab(viewLabel);
    expect(screen.getByText('42')).toBeOnTheScreen();
  });

  it('is absent from Python when an OUTPUT statement has no linked line', async () => {
    await renderProgram({ python: 'total = 40' });
    await pressTab('Python');
    expect(screen.queryByText('Output')).toBeNull();
  });

  it('asks to step through a program that needs input', async () => {
    await renderProgram({ algorithm: 'INPUT name\nOUTPUT name' });
    expect(screen.getByText('Step through to enter input')).toBeOnTheScreen();
  });

  it('names the line at which a program fails', async () => {
    await renderProgram({ algorithm: 'total ← 0\nOUTPUT 1 / total' });
    expect(screen.getByText(/^The pseudocode stops at line 2\./)).toBeOnTheScreen();
  });
});

describe('pressing a line', () => {
  beforeEach(() => renderProgram());

  it('shows its Python counterpart', () => {
    fireEvent.press(screen.getByText('IF total > 0 THEN'));

    expect(screen.getByText('In Python, line 3')).toBeOnTheScreen();
    expect(screen.getByText('if total > 0:')).toBeOnTheScreen();
  });

  it('shows every line of a counterpart that continues inside brackets', () => {
    fireEvent.press(screen.getByText('OUTPUT total + 2'));
    expect(screen.getByText('total + 2')).toBeOnTheScreen();
  });

  it('keeps the pair selected in the other view', async () => {
    fireEvent.press(screen.getByText('IF total > 0 THEN'));
    await pressTab('Python');
    expect(screen.getByText('In pseudocode, line 2')).toBeOnTheScreen();
  });

  it('says when the line has no counterpart', () => {
    fireEvent.press(screen.getByText('ENDIF'));
    expect(screen.getByText('No matching line in Python')).toBeOnTheScreen();
  });

  it('hides the counterpart on a second press', () => {
    fireEvent.press(screen.getByText('IF total > 0 THEN'));
    fireEvent.press(screen.getByText('IF total > 0 THEN'));
    expect(screen.queryByText(/^In Python/)).toBeNull();
  });
});

it('opens the stepper', async () => {
  await renderProgram();
  await pressButton('Step through');
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

it('shows pseudocode outside the language without output or stepping', async () => {
  await renderProgram({ algorithm: 'Repeat until the list is sorted' });

  expect(screen.getByText('Repeat until the list is sorted')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Output|Step through)$/)).toBeNull();
});
