import { fireEvent, screen, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking, ScrollView } from 'react-native';
import { createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  getListedTitles,
  pressButton,
  pressTab,
  pullToRefresh,
  reportLayout,
} from '@test/userActions';

const LESSON_URL = '/lesson/bubble-sort';

function renderLesson(overrides = {}, otherLessons = []) {
  return renderApp(LESSON_URL, { lessons: [createLesson(overrides), ...otherLessons] });
}

it.each(['Sorting and searching', 'Easy', 'Time O(n²)', 'Space O(1)', 'Swap neighbours.'])(
  'shows %j in the header',
  async text => {
    await renderLesson({
      summary: 'Swap neighbours.',
      timeComplexity: 'O(n²)',
      spaceComplexity: 'O(1)',
    });
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
);

it('remembers the chosen view after a restart', async () => {
  const app = await renderLesson();
  await pressTab('Python');

  await app.launch(LESSON_URL);

  expect(screen.getByRole('tab', { name: 'Python' })).toBeSelected();
});

describe('scroll position', () => {
  function scrollPage(y) {
    fireEvent.scroll(screen.getByTestId('lesson-scroll-view'), {
      nativeEvent: { contentOffset: { y } },
    });
  }

  beforeEach(async () => {
    await renderLesson();
    reportLayout('lesson-header', { height: 120 });
    reportLayout('lesson-code', { height: 900 });
    scrollPage(400);
  });

  it('opens a view for the first time at its first line', async () => {
    await pressTab('Python');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 120, animated: false });
  });

  it('restores the offset at which a view was left', async () => {
    await pressTab('Python');
    scrollPage(250);

    await pressTab('Algorithm');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: false });
  });

  it('pins the view switch only while code is on screen', () => {
    const queryPinnedSwitch = () =>
      screen.queryByTestId('pinned-view-switch', { includeHiddenElements: true });
    expect(queryPinnedSwitch()).not.toBeNull();

    scrollPage(1000);

    expect(queryPinnedSwitch()).toBeNull();
  });
});

describe('code with blank lines, tabs, CRLF and a 300-character line', () => {
  const algorithm = `x ← 1\r\n\r\n\tOUTPUT "${'a'.repeat(290)}"\r\n`;

  it('has one line number for each line', async () => {
    await renderLesson({ algorithm });

    const gutter = within(screen.getByTestId('algorithm-view')).getByTestId('line-numbers', {
      includeHiddenElements: true,
    });

    expect(gutter).toHaveTextContent('123');
  });

  it('is copied byte for byte', async () => {
    await renderLesson({ algorithm });
    await pressButton('Copy');
    expect(await getStringAsync()).toBe(algorithm);
  });
});

it('disables Copy for an empty view', async () => {
  await renderLesson({ algorithm: '' });
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});

it('opens the notation guide from the Algorithm view', async () => {
  await renderLesson();
  await pressButton('Notation guide');
  expect(screen.getByText('FOR i ← 1 TO 5 DO')).toBeOnTheScreen();
});

describe('explanation', () => {
  it('renders headings, lists, quotes and fences without their markers', async () => {
    await renderLesson({
      explanationMd: '## Idea\n\n- **Swap** `a`\n\n> A tip\n\n```python\nx = 1\n```',
    });

    expect(screen.getByRole('heading', { name: 'Idea' })).toBeOnTheScreen();
    for (const text of ['Swap a', 'A tip', 'x = 1'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens an https link', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderLesson({ explanationMd: 'Read [the manual](https://example.com/manual).' });

    fireEvent.press(screen.getByRole('link', { name: 'the manual' }));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/manual');
  });
});

it('lists only the related lessons that are visible', async () => {
  await renderLesson({ relatedIds: ['draft', 'orphan', 'missing', 'heap-sort'] }, [
    createLesson({ id: 'heap-sort', title: 'Heap sort' }),
    createLesson({ id: 'draft', published: false }),
    createLesson({ id: 'orphan', categoryId: 'unknown' }),
  ]);
  expect(getListedTitles()).toEqual(['Heap sort']);
});

it("links to the previous and next lessons in the category's order", async () => {
  await renderLesson({ difficulty: 'medium', order: 2 }, [
    createLesson({ id: 'heap-sort', title: 'Heap sort', difficulty: 'hard', order: 1 }),
    createLesson({ id: 'two-sum', title: 'Two sum', difficulty: 'easy', order: 3 }),
  ]);

  expect(screen.getByRole('button', { name: 'Previous: Two sum' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next: Heap sort' })).toBeOnTheScreen();
});

it('shows an edit that arrives while the lesson is open', async () => {
  const { api } = await renderLesson();

  api.updateLesson('bubble-sort', { algorithm: 'OUTPUT 6 * 7' });
  await pullToRefresh();

  expect(screen.getByText('OUTPUT 6 * 7')).toBeOnTheScreen();
});

it('explains that the open lesson was removed', async () => {
  const { api } = await renderLesson();

  api.updateLesson('bubble-sort', { deleted: true });
  await pullToRefresh();

  expect(screen.getByText("This lesson isn't available.")).toBeOnTheScreen();
});
