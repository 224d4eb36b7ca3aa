import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { getListedTitles, pressButton, pressControl } from '@test/userActions';
import { toggleBookmark } from './bookmarkStore';

async function renderBookmarks(bookmarkCount) {
  const lessons = Array.from({ length: bookmarkCount }, (_, index) =>
    createLesson({ id: `lesson-${index + 1}`, title: `Lesson ${index + 1}` })
  );
  const app = await renderApp('/', { lessons });
  lessons.forEach(({ id }) => toggleBookmark(id));
  await pressControl('tab', 'Bookmarks');
  return app;
}

function getRow(title) {
  return screen.getByLabelText(`${title}, Easy`);
}

it('lists bookmarks newest first after a restart', async () => {
  const app = await renderBookmarks(3);
  await app.launch('/bookmarks');
  expect(getListedTitles()).toEqual(['Lesson 3', 'Lesson 2', 'Lesson 1']);
});

it('removes exactly one of 30 bookmarks on a swipe', async () => {
  await renderBookmarks(30);

  fireEvent(getRow('Lesson 30'), 'swipeableOpen');

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(29);
  expect(getListedTitles()[0]).toBe('Lesson 29');
});

it('does not reuse the swiped row for another bookmark', async () => {
  await renderBookmarks(30);
  const swipedRow = getRow('Lesson 30');
  const nextRow = getRow('Lesson 29');

  fireEvent(swipedRow, 'swipeableOpen');

  expect(getRow('Lesson 29') === nextRow).toBe(true);
});

it('restores a removed bookmark to its position with Undo', async () => {
  await renderBookmarks(3);
  fireEvent(getRow('Lesson 2'), 'swipeableOpen');

  await pressButton('Undo');

  expect(getListedTitles()).toEqual(['Lesson 3', 'Lesson 2', 'Lesson 1']);
});

it('removes a bookmark through its accessibility action', async () => {
  await renderBookmarks(2);

  fireEvent(getRow('Lesson 2'), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });

  expect(getListedTitles()).toEqual(['Lesson 1']);
});

it('checks the toggle before the write has finished', async () => {
  const { storage } = await renderApp('/category/sorting');
  storage.faults.writeDelayMs = 1000;

  await pressControl('checkbox', 'Bookmark Bubble sort');

  expect(screen.getByRole('checkbox', { name: 'Bookmark Bubble sort' })).toBeChecked();
});

it('reports a bookmark that could not be saved', async () => {
  const { storage } = await renderApp('/category/sorting');
  storage.faults.isDiskFull = true;

  await pressControl('checkbox', 'Bookmark Bubble sort');

  expect(screen.getByText("Couldn't save. Your phone may be full.")).toBeOnTheScreen();
});
