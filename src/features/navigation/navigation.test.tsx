import { screen } from '@testing-library/react-native';
import { createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pullToRefresh } from '@test/userActions';

const OFFLINE_MESSAGE = 'Offline — showing saved lessons.';

it.each([
  ['/no/such/page', 'This link leads nowhere.'],
  ['/path/unknown', 'This link leads nowhere.'],
  ['/lesson/unknown', "This lesson isn't available."],
  ['/stepper/unknown', "This lesson isn't available."],
  ['/category/unknown', "This category isn't available."],
])('explains the unknown link %s', async (url, message) => {
  await renderApp(url);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('leads from an unknown link to Home', async () => {
  await renderApp('/no/such/page');
  await pressButton('Browse lessons');
  expect(screen.getByText('Categories')).toBeOnTheScreen();
});

it('recovers from a rendering error with Try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const VideoPlayer = () => {
    throw new Error('Render failure');
  };
  await renderApp('/lesson/bubble-sort', {
    lessons: [createLesson({ videoId: 'abc123' })],
    VideoPlayer,
  });
  await pressButton('Watch explanation');
  expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Bubble sort' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('offline banner', () => {
  it.each([
    '/',
    '/search',
    '/bookmarks',
    '/category/sorting',
    '/path/exam-revision',
    '/lesson/bubble-sort',
    '/stepper/bubble-sort',
  ])('shows on %s after a failed sync', async url => {
    const app = await renderApp();
    app.api.setErrorStatus(500);

    await app.launch(url);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('disappears when the network returns', async () => {
    const app = await renderApp();
    await app.setOnline(false);
    await pullToRefresh();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});
