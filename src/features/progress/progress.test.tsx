import { screen } from '@testing-library/react-native';
import { createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressTab, pullToRefresh } from '@test/userActions';

const lessons = [createLesson(), createLesson({ id: 'heap-sort', title: 'Heap sort' })];

let app;
beforeEach(async () => {
  app = await renderApp('/lesson/bubble-sort', { lessons });
  await pressButton('Mark complete');
  await pressButton('Back');
});

it('counts the completed lesson on Home', () => {
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

it("shows the category's progress", async () => {
  await pressButton('Sorting and searching, 2 lessons, 1 complete');
  expect(screen.getByText('50%', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('marks only the completed lesson in a list', async () => {
  await app.launch('/category/sorting');
  expect(screen.getByLabelText(/, complete$/)).toHaveAccessibleName('Bubble sort, Easy, complete');
});

it('hides progress with a removed lesson and restores it with the lesson', async () => {
  app.api.updateLesson('bubble-sort', { published: false });
  await pullToRefresh();
  expect(screen.getByText('0 of 1')).toBeOnTheScreen();

  app.api.updateLesson('bubble-sort', { published: true });
  await pullToRefresh();

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

it('is deleted with personal data', async () => {
  await pressTab('Settings');
  await pressButton('Clear personal data');
  await pressButton('Confirm');

  await app.launch();

  expect(screen.getByText('0 of 2')).toBeOnTheScreen();
});
