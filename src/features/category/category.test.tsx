import { screen } from '@testing-library/react-native';
import { createCategory, createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { getListedTitles, pressButton, pressControl, pullToRefresh } from '@test/userActions';

it('sorts lessons by difficulty, then by order', async () => {
  const lessons = [
    createLesson({ id: 'a', title: 'Hard 1', difficulty: 'hard', order: 1 }),
    createLesson({ id: 'b', title: 'Easy 4', order: 4 }),
    createLesson({ id: 'c', title: 'Medium 2', difficulty: 'medium', order: 2 }),
    createLesson({ id: 'd', title: 'Easy 3', order: 3 }),
  ];
  await renderApp('/category/sorting', { lessons });

  expect(getListedTitles()).toEqual(['Easy 3', 'Easy 4', 'Medium 2', 'Hard 1']);
});

it('selects one difficulty at a time', async () => {
  await renderApp('/category/sorting');

  await pressControl('radio', 'Easy');
  await pressControl('radio', 'Hard');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Hard');
});

it('leads from an empty filter result back to all lessons', async () => {
  await renderApp('/category/sorting');
  await pressControl('radio', 'Hard');

  await pressButton('Show all lessons');

  expect(getListedTitles()).toEqual(['Bubble sort']);
});

it('says when a category has no lessons', async () => {
  await renderApp('/category/sorting', { lessons: [] });
  expect(screen.getByText('No lessons here yet.')).toBeOnTheScreen();
});

it('shows the book icon for an unknown icon name', async () => {
  await renderApp('/category/sorting', { categories: [createCategory({ icon: 'constructor' })] });
  expect(screen.UNSAFE_queryAllByProps({ name: 'book-open' })).not.toHaveLength(0);
});

it('explains that the open category was removed', async () => {
  const { api } = await renderApp('/category/sorting');

  api.updateCategory('sorting', { deleted: true });
  await pullToRefresh();

  expect(screen.getByText("This category isn't available.")).toBeOnTheScreen();
});
