import { fireEvent, screen } from '@testing-library/react-native';
import { createCategory, createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  advanceTime,
  getListedTitles,
  pressBackInSheet,
  pressButton,
  pressControl,
  typeText,
} from '@test/userActions';

const categories = [createCategory(), createCategory({ id: 'trees', name: 'Trees', order: 2 })];
const lessons = [
  createLesson({ id: 'binary-search', title: 'Binary search' }),
  createLesson({
    id: 'tree',
    title: 'Binary search tree',
    categoryId: 'trees',
    difficulty: 'medium',
  }),
];

async function enterQuery(query) {
  await typeText('Search lessons', query);
  await advanceTime(250);
}

async function submitQuery(query) {
  await enterQuery(query);
  fireEvent(screen.getByLabelText('Search lessons'), 'submitEditing');
}

let app;
beforeEach(async () => {
  app = await renderApp('/search', { categories, lessons });
});

it('searches 250 ms after the last keystroke', async () => {
  await typeText('Search lessons', 'tr');
  await advanceTime(200);
  await typeText('Search lessons', 'tree');
  await advanceTime(200);
  expect(getListedTitles()).toEqual([]);

  await advanceTime(50);

  expect(getListedTitles()).toEqual(['Binary search tree']);
});

it('filters results by difficulty', async () => {
  await enterQuery('binary');
  await pressControl('radio', 'Easy');
  expect(getListedTitles()).toEqual(['Binary search']);
});

it('filters results by category', async () => {
  await enterQuery('binary');

  await pressButton('Category: All categories');
  await pressControl('radio', 'Trees');

  expect(getListedTitles()).toEqual(['Binary search tree']);
});

it('closes only the category sheet on the back action', async () => {
  await pressButton('Category: All categories');

  await pressBackInSheet();

  expect(screen.queryByRole('radio', { name: 'Trees' })).toBeNull();
  expect(screen.getByLabelText('Search lessons')).toBeOnTheScreen();
});

it('names the query that has no results', async () => {
  await enterQuery(' splay ');
  expect(screen.getByText("No lessons match 'splay'.")).toBeOnTheScreen();
});

it('offers to clear filters that hide every result', async () => {
  await enterQuery('tree');
  await pressControl('radio', 'Hard');

  await pressButton('Clear filters');

  expect(getListedTitles()).toEqual(['Binary search tree']);
});

it('searches offline after a restart', async () => {
  await app.setOnline(false);
  await app.launch('/search');

  await enterQuery('tree');

  expect(getListedTitles()).toEqual(['Binary search tree']);
});

describe('recent searches', () => {
  it('omits a query that was only typed', async () => {
    await enterQuery('binary');
    await pressButton('Clear search');
    expect(screen.queryByText('Recent searches')).toBeNull();
  });

  it('omits a submitted query of one character', async () => {
    await submitQuery('b');
    expect(screen.queryByText('Recent searches')).toBeNull();
  });

  it('records a query whose result was opened', async () => {
    await enterQuery('tree');
    await pressButton('Binary search tree, Medium');

    await app.launch('/search');

    expect(screen.getByRole('button', { name: 'Search for tree' })).toBeOnTheScreen();
  });

  it('repeats a search when it is pressed', async () => {
    await submitQuery('tree');
    await pressButton('Clear search');

    await pressButton('Search for tree');
    await advanceTime(250);

    expect(getListedTitles()).toEqual(['Binary search tree']);
  });

  it('clears the list', async () => {
    await submitQuery('tree');
    await pressButton('Clear search');

    await pressButton('Clear recent searches');

    expect(screen.queryByText('Recent searches')).toBeNull();
  });
});
