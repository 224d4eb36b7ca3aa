import { screen } from '@testing-library/react-native';
import { CodeListing } from '@/components/code/CodeListing';
import { LessonRow } from '@/features/catalog/components/LessonRow';
import { NoteEditor } from '@/features/notes/components/NoteEditor';
import { SEED_LESSONS } from '../dev/fakeApiSeed';
import { createLesson } from './factories';
import { renderApp } from './renderApp';
import { pressControl, pressTab, typeText } from './userActions';

function listElements(root = screen.UNSAFE_root) {
  return root.findAll(() => true);
}

/** A component that renders gives each of its children a new props object. */
async function countRerenderedElements(container, performAction) {
  const previousProps = new Set(listElements().map(element => element.props));
  await performAction();
  const countChangedElements = root =>
    listElements(root).filter(element => !previousProps.has(element.props)).length;
  const insideCount = countChangedElements(container);
  return { insideCount, outsideCount: countChangedElements(screen.UNSAFE_root) - insideCount };
}

it('re-renders only the note on a keystroke', async () => {
  await renderApp('/lesson/bubble-sort');

  const counts = await countRerenderedElements(screen.UNSAFE_getByType(NoteEditor), () =>
    typeText('My note', 'S')
  );

  expect(counts.insideCount).toBeGreaterThan(0);
  expect(counts.outsideCount).toBe(0);
});

it('re-renders only its row when a lesson is bookmarked', async () => {
  const lessons = [createLesson(), createLesson({ id: 'heap-sort', title: 'Heap sort', order: 2 })];
  await renderApp('/category/sorting', { lessons });

  const counts = await countRerenderedElements(screen.UNSAFE_getAllByType(LessonRow)[0], () =>
    pressControl('checkbox', 'Bookmark Bubble sort')
  );

  expect(counts.insideCount).toBeGreaterThan(0);
  expect(counts.outsideCount).toBe(0);
});

it.each([
  ['Algorithm', 'algorithm'],
  ['Python', 'python'],
])('draws 40 lines of the %s view with at most 300 Text elements', async (tabName, view) => {
  const seedLines = SEED_LESSONS.flatMap(lesson => lesson[view].split('\n')).filter(Boolean);
  const lines = [...seedLines, ...seedLines].slice(0, 40);
  await renderApp('/lesson/bubble-sort', { lessons: [createLesson({ [view]: lines.join('\n') })] });
  await pressTab(tabName);

  const listing = screen.getByTestId(`${view}-view`).findByType(CodeListing);

  expect(listing.props.lines).toHaveLength(40);
  expect(listing.findAllByType('Text').length).toBeLessThanOrEqual(300);
});
