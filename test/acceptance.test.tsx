import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { createCategory, createLesson } from './factories';
import { installApp, renderApp } from './renderApp';
import {
  advanceTime,
  getListedTitles,
  pressButton,
  pressControl,
  pressTab,
  pullToRefresh,
  typeText,
} from './userActions';

const categories = [
  createCategory(),
  ...['Control', 'Data', 'Strings', 'Recursion', 'Files'].map((name, index) =>
    createCategory({ id: name.toLowerCase(), name, order: index + 2 })
  ),
];
const bubbleSort = createLesson({
  videoId: 'abc123',
  python: 'items = [2, 1]\r\n\n\tprint(items)\n',
});
const heapSort = createLesson({
  id: 'heap-sort',
  title: 'Heap sort',
  summary: 'Faster than bubble sort.',
  difficulty: 'hard',
});
const catalog = { categories, lessons: [heapSort, bubbleSort] };

describe('1. First run', () => {
  it('shows the progress screen, then six categories with counts', async () => {
    const app = installApp(catalog);
    app.api.setDelay(1000);
    await app.launch();
    expect(screen.getByText('Downloading lessons…')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getAllByText(/^\d+ lessons$/)).toHaveLength(6);
    expect(
      screen.getByRole('button', { name: /^Sorting and searching, 2 lessons/ })
    ).toBeOnTheScreen();
  });
});

describe('2. First run offline', () => {
  it('shows the error, and loads Home on Retry once the network is back', async () => {
    const app = installApp(catalog);
    await app.setOnline(false);
    await app.launch();
    expect(screen.getByText("Couldn't load lessons. Check your connection.")).toBeOnTheScreen();

    await app.setOnline(true);
    await pressButton('Retry');

    expect(screen.getByText('Categories')).toBeOnTheScreen();
  });
});

describe('3. Offline reading', () => {
  beforeEach(async () => {
    const app = await renderApp('/', catalog);
    await app.setOnline(false);
    await app.launch();
    await pressButton('Open Bubble sort');
  });

  it('displays both views after a restart', async () => {
    expect(screen.getByText('OUTPUT items')).toBeOnTheScreen();
    await pressTab('Python');
    expect(screen.getByText('print(items)')).toBeOnTheScreen();
  });

  it('shows the offline banner', () => {
    expect(screen.getByText('Offline — showing saved lessons.')).toBeOnTheScreen();
  });
});

describe('4. Dual view', () => {
  beforeEach(async () => {
    await renderApp('/lesson/bubble-sort', catalog);
    await pressTab('Python');
  });

  it('replaces the algorithm with the Python code', () => {
    expect(screen.getByText('print(items)')).toBeOnTheScreen();
    expect(screen.queryByText('OUTPUT items')).toBeNull();
  });

  it('opens the next lesson on Python', async () => {
    await pressButton('Next: Heap sort');

    expect(screen.getByRole('heading', { name: 'Heap sort' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Python' })).toBeSelected();
  });
});

describe('5. Copy', () => {
  beforeEach(async () => {
    await renderApp('/lesson/bubble-sort', catalog);
    await pressTab('Python');
    await pressButton('Copy');
  });

  it('shows the toast', () => {
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it('copies the python field exactly', async () => {
    expect(await getStringAsync()).toBe(bubbleSort.python);
  });
});

describe('6. Difficulty filter', () => {
  beforeEach(() => renderApp('/category/sorting', catalog));

  it('shows only Hard lessons', async () => {
    await pressControl('radio', 'Hard');
    expect(getListedTitles()).toEqual(['Heap sort']);
  });

  it('shows the empty message when no lesson is Medium', async () => {
    await pressControl('radio', 'Medium');
    expect(screen.getByText('No Medium lessons here yet.')).toBeOnTheScreen();
  });
});

describe('7. Search', () => {
  beforeEach(async () => {
    await renderApp('/search', catalog);
    await typeText('Search lessons', 'bubble');
    await advanceTime(250);
  });

  it('ranks bubble sort first', () => {
    expect(getListedTitles()).toEqual(['Bubble sort', 'Heap sort']);
  });

  it('shows recent searches for a single character', async () => {
    fireEvent(screen.getByLabelText('Search lessons'), 'submitEditing');
    await typeText('Search lessons', 'b');

    expect(screen.getByRole('button', { name: 'Search for bubble' })).toBeOnTheScreen();
    expect(getListedTitles()).toEqual([]);
  });
});

describe('8. Video offline', () => {
  it('says that the video needs internet and ignores a press', async () => {
    const app = await renderApp('/', catalog);
    await app.setOnline(false);
    await pressButton('Open Bubble sort');

    fireEvent.press(screen.getByText('Watch explanation'));

    expect(screen.getByText('Video needs internet')).toBeOnTheScreen();
    expect(screen.queryByText(/Fake player/)).toBeNull();
  });
});

describe('9. Delta sync', () => {
  async function unpublishBookmarkedLesson() {
    const app = await renderApp('/category/sorting', catalog);
    await pressControl('checkbox', 'Bookmark Bubble sort');
    app.api.updateLesson('bubble-sort', { published: false });
    await pullToRefresh();
    return app;
  }

  it('removes an unpublished lesson from its category and from Bookmarks', async () => {
    await unpublishBookmarkedLesson();
    expect(getListedTitles()).toEqual(['Heap sort']);

    await pressButton('Back');
    await pressTab('Bookmarks');

    expect(screen.getByText('Bookmark lessons to find them here.')).toBeOnTheScreen();
  });

  it('returns a republished lesson, still bookmarked', async () => {
    const app = await unpublishBookmarkedLesson();
    app.api.updateLesson('bubble-sort', { published: true });

    await pressButton('Back');
    await pullToRefresh();
    await pressTab('Bookmarks');

    expect(getListedTitles()).toEqual(['Bubble sort']);
  });
});

describe('10. Notes', () => {
  it('keeps a note after leaving and reopening the lesson', async () => {
    await renderApp('/lesson/bubble-sort', catalog);
    await typeText('My note', 'Stop early.');

    await pressButton('Back');
    await pressButton('Open Bubble sort');

    expect(screen.getByLabelText('My note')).toHaveDisplayValue('Stop early.');
  });

  it('deletes the record when the text is cleared', async () => {
    const { storage } = await renderApp('/lesson/bubble-sort', catalog);
    const countNoteKeys = () =>
      [...storage.entries.keys()].filter(key => key.includes(':note')).length;
    await typeText('My note', 'Stop early.');
    expect(countNoteKeys()).toBe(1);

    await typeText('My note', '');

    expect(countNoteKeys()).toBe(0);
  });
});

describe('11. Clear data', () => {
  beforeEach(async () => {
    await renderApp('/lesson/bubble-sort', catalog);
    await pressControl('checkbox', 'Bookmark Bubble sort');
    await typeText('My note', 'Stop early.');
    await pressButton('Back');
    await pressTab('Settings');
    await pressButton('Clear personal data');
    await pressButton('Confirm');
  });

  it('empties Bookmarks', async () => {
    await pressTab('Bookmarks');
    expect(screen.getByText('Bookmark lessons to find them here.')).toBeOnTheScreen();
  });

  it('keeps the lessons', async () => {
    await pressTab('Home');
    await pressButton(/^Sorting and searching,/);
    expect(getListedTitles()).toEqual(['Bubble sort', 'Heap sort']);
  });
});
