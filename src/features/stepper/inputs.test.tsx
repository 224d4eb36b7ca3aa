import { screen } from '@testing-library/react-native';
import { createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  advanceTime,
  moveSlider,
  pressBackInSheet,
  pressButton,
  typeText,
} from '@test/userActions';

function renderStepper(algorithm) {
  return renderApp('/stepper/bubble-sort', { lessons: [createLesson({ algorithm })] });
}

describe('Edit input', () => {
  beforeEach(async () => {
    await renderStepper('numbers ← [1, 2]\nname ← "Ada"\n\nOUTPUT name, numbers');
    await pressButton('Edit input');
  });

  it('runs with a list and text typed without brackets or quotes', async () => {
    await typeText('numbers', '3 1 2');
    await typeText('name', 'Grace');

    await pressButton('Run');
    await moveSlider('Step', 3);

    expect(screen.getByText('Output Grace [3, 1, 2]')).toBeOnTheScreen();
  });

  it('explains invalid text and disables Run', async () => {
    await typeText('numbers', '[9, 7');

    expect(screen.getByText('This list needs a closing ].')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
  });

  it('restores the defaults with Reset', async () => {
    await typeText('numbers', '9');
    await pressButton('Reset');
    expect(screen.getByLabelText('numbers')).toHaveDisplayValue('[1, 2]');
  });

  it('keeps typed text when the sheet is dismissed', async () => {
    await typeText('numbers', '9, 8');

    await pressBackInSheet();
    await pressButton('Edit input');

    expect(screen.getByLabelText('numbers')).toHaveDisplayValue('9, 8');
  });
});

describe('INPUT', () => {
  async function enterName(name) {
    await pressButton('Next step');
    await pressButton('Enter value');
    await typeText('Value', name);
    await pressButton('Enter');
    await pressButton('Next step');
  }

  beforeEach(() => renderStepper('OUTPUT "Name?"\nINPUT name\nOUTPUT "Hello", name'));

  it('continues with the entered value', async () => {
    await enterName('Ada');
    expect(screen.getByText('Output Hello Ada')).toBeOnTheScreen();
  });

  it('asks again after a restart', async () => {
    await enterName('Ada');
    await pressButton('Restart');

    await enterName('Grace');

    expect(screen.getByText('Output Hello Grace')).toBeOnTheScreen();
  });

  it('prompts during playback, which then resumes', async () => {
    await pressButton('Play');
    await advanceTime(1000);

    await typeText('Value', 'Ada');
    await pressButton('Enter');
    await advanceTime(1000);

    expect(screen.getByText('Output Hello Ada')).toBeOnTheScreen();
  });
});
