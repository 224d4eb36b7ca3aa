import { screen } from '@testing-library/react-native';
import { createCategory, createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { getListedTitles, pressButton } from '@test/userActions';

const categories = [createCategory(), createCategory({ id: 'numbers', order: 2 })];
const lessons = [
  createLesson({ tags: ['exam'] }),
  createLesson({ id: 'heap-sort', title: 'Heap sort', difficulty: 'hard', tags: ['interview'] }),
  createLesson({ id: 'primes', title: 'Primes', categoryId: 'numbers', tags: ['competitive'] }),
];

async function completeNextLesson(pathName) {
  await pressButton(new RegExp(`^Next in ${pathName}`));
  await pressButton('Mark complete');
  await pressButton('Back');
}

beforeEach(() => renderApp('/', { categories, lessons }));

it("lists the lessons with the path's tags from easy to hard across categories", async () => {
  await pressButton(/^Interviews and contests/);
  expect(getListedTitles()).toEqual(['Primes', 'Heap sort']);
});

it('leaves out a path without lessons', () => {
  expect(screen.queryByText('Python basics')).toBeNull();
});

it('shows progress and the next incomplete lesson', async () => {
  await completeNextLesson('Interviews and contests');

  expect(
    screen.getByLabelText('Interviews and contests, 1 of 2 lessons complete')
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Next in Interviews and contests: Heap sort')).toBeOnTheScreen();
});

it('offers no next lesson in a finished path', async () => {
  await completeNextLesson('Exam revision');
  expect(screen.queryByLabelText(/^Next in Exam revision/)).toBeNull();
});
