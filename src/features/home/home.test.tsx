import { screen } from '@testing-library/react-native';
import { createCategory, createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressButton, pullToRefresh } from '@test/userActions';

const lessons = [1, 2, 3, 4, 5, 6].map(order =>
  createLesson({ id: `lesson-${order}`, title: `Lesson ${order}`, order })
);

function getLabels(pattern) {
  return screen.getAllByLabelText(pattern).map(element => element.props.accessibilityLabel);
}

it('orders categories by their order field', async () => {
  const categories = [
    createCategory({ order: 2 }),
    createCategory({ id: 'strings', name: 'Strings', order: 1 }),
  ];
  await renderApp('/', { categories });

  expect(getLabels(/lessons?, 0 complete$/)).toEqual([
    'Strings, 0 lessons, 0 complete',
    'Sorting and searching, 1 lesson, 0 complete',
  ]);
});

it('offers the first lesson before any has been viewed', async () => {
  await renderApp('/', { lessons });

  expect(screen.getByText('Start here')).toBeOnTheScreen();
  expect(getLabels(/^Open /)).toEqual(['Open Lesson 1']);
});

it('continues with the last five viewed lessons, newest first', async () => {
  await renderApp('/lesson/lesson-1', { lessons });
  for (const { title } of lessons.slice(1)) await pressButton(`Next: ${title}`);

  await pressButton('Back');

  expect(getLabels(/^Open /)).toEqual([6, 5, 4, 3, 2].map(order => `Open Lesson ${order}`));
});

it('leaves a removed lesson out of Continue', async () => {
  const { api } = await renderApp('/lesson/lesson-2', { lessons });
  await pressButton('Next: Lesson 3');
  await pressButton('Back');

  api.updateLesson('lesson-3', { deleted: true });
  await pullToRefresh();

  expect(getLabels(/^Open /)).toEqual(['Open Lesson 2']);
});

it('keeps the time since the last sync current', async () => {
  await renderApp();
  expect(screen.getByText('Last synced just now')).toBeOnTheScreen();

  await advanceTime(150_000);

  expect(screen.getByText('Last synced 2 minutes ago')).toBeOnTheScreen();
});

it('ignores a second pull while a sync is running', async () => {
  const { api } = await renderApp();
  const fetchLessons = jest.spyOn(api, 'fetchLessons');
  api.setDelay(1000);

  await pullToRefresh();
  await pullToRefresh();
  await advanceTime(3000);

  expect(fetchLessons).toHaveBeenCalledTimes(1);
});

it('loads lessons on request after the server had none', async () => {
  const { api } = await renderApp('/', { lessons: [] });
  expect(screen.getByText('No lessons yet.')).toBeOnTheScreen();

  api.saveLesson(createLesson());
  await pressButton('Check again');

  expect(screen.getByText('Bubble sort')).toBeOnTheScreen();
});
