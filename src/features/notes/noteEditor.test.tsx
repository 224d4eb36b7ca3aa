import { fireEvent, screen } from '@testing-library/react-native';
import { setAppState } from '@test/device';
import { createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressButton, pressTab, pullToRefresh, typeText } from '@test/userActions';

const LESSON_URL = '/lesson/bubble-sort';

function getNoteField() {
  return screen.getByLabelText('My note');
}

it.each([
  ['Back is pressed', () => pressButton('Back')],
  ['the app moves to the background', () => setAppState('background')],
])('saves every character when %s at once', async (_, leaveLesson) => {
  const app = await renderApp(LESSON_URL);

  fireEvent.changeText(getNoteField(), 'Stop earl');
  fireEvent.changeText(getNoteField(), 'Stop early');
  await leaveLesson();
  await app.launch(LESSON_URL);

  expect(getNoteField()).toHaveDisplayValue('Stop early');
});

describe('with writes that take a second', () => {
  async function typeDuringWrite() {
    const app = await renderApp(LESSON_URL);
    app.storage.faults.writeDelayMs = 1000;
    await typeText('My note', 'First');
    await typeText('My note', 'First and last');
    return app;
  }

  it('does not revert the field when an earlier write finishes', async () => {
    await typeDuringWrite();
    await advanceTime(1000);
    expect(getNoteField()).toHaveDisplayValue('First and last');
  });

  it('stores the last text', async () => {
    const app = await typeDuringWrite();
    await advanceTime(2000);

    await app.launch(LESSON_URL);

    expect(getNoteField()).toHaveDisplayValue('First and last');
  });

  it('does not bring back a note after personal data is cleared', async () => {
    const app = await typeDuringWrite();
    await pressButton('Back');
    await pressTab('Settings');
    await pressButton('Clear personal data');
    await pressButton('Confirm');
    await advanceTime(10_000);

    await app.launch(LESSON_URL);

    expect(getNoteField()).toHaveDisplayValue('');
  });
});

it('keeps the notes of a lesson and its related lesson apart', async () => {
  const lessons = [
    createLesson({ relatedIds: ['heap-sort'] }),
    createLesson({ id: 'heap-sort', title: 'Heap sort' }),
  ];
  await renderApp(LESSON_URL, { lessons });
  await typeText('My note', 'About bubbles');

  await pressButton('Heap sort, Easy');
  expect(getNoteField()).toHaveDisplayValue('');
  await typeText('My note', 'About heaps');
  await pressButton('Back');

  expect(getNoteField()).toHaveDisplayValue('About bubbles');
});

it('stops at 2,000 characters', async () => {
  await renderApp(LESSON_URL);
  await typeText('My note', 'x'.repeat(2001));
  expect(screen.getByText('Saved · 2,000/2,000')).toBeOnTheScreen();
});

it('returns the note with its republished lesson', async () => {
  const { api } = await renderApp(LESSON_URL);
  await typeText('My note', 'Keep me');
  api.updateLesson('bubble-sort', { published: false });
  await pullToRefresh();

  api.updateLesson('bubble-sort', { published: true });
  await pullToRefresh();

  expect(getNoteField()).toHaveDisplayValue('Keep me');
});

describe('with a full disk', () => {
  async function typeOnFullDisk() {
    const app = await renderApp(LESSON_URL);
    app.storage.faults.isDiskFull = true;
    await typeText('My note', 'Important');
    return app;
  }

  it('says that the note is not saved and keeps the text', async () => {
    await typeOnFullDisk();

    expect(screen.getByText(/^This note isn't saved/)).toBeOnTheScreen();
    expect(getNoteField()).toHaveDisplayValue('Important');
  });

  it('saves on Retry once there is space', async () => {
    const app = await typeOnFullDisk();
    app.storage.faults.isDiskFull = false;

    await pressButton('Retry');
    await app.launch(LESSON_URL);

    expect(getNoteField()).toHaveDisplayValue('Important');
  });
});
