import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { COLORS } from '@/constants/colors';
import { createLesson } from '@test/factories';
import { installApp, renderApp } from '@test/renderApp';
import {
  advanceTime,
  getListedTitles,
  pressButton,
  pressControl,
  pressTab,
  typeText,
} from '@test/userActions';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

it('counts lessons as the first download stores them', async () => {
  const lessons = Array.from({ length: 60 }, (_, index) => createLesson({ id: `lesson-${index}` }));
  const app = installApp({ lessons });
  app.storage.faults.writeDelayMs = 100;
  await app.launch();

  await advanceTime(3000);

  expect(screen.getByText('25 of 60')).toBeOnTheScreen();
});

it('opens Home from stored content without waiting for the sync', async () => {
  const app = await renderApp();
  app.api.setDelay(10_000);

  await app.launch();

  expect(screen.getByText('Categories')).toBeOnTheScreen();
});

it('shows the retry screen when the first download times out', async () => {
  const app = installApp();
  app.api.setDelay(60_000);
  await app.launch();

  await advanceTime(20_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('opens a deep link once the first download has finished', async () => {
  const app = installApp();
  app.api.setDelay(1000);
  await app.launch('/lesson/bubble-sort');

  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: 'Bubble sort' })).toBeOnTheScreen();
});

it('keeps earlier personal data when a deep link opens while reads are slow', async () => {
  const lessons = [createLesson(), createLesson({ id: 'heap-sort', title: 'Heap sort' })];
  const app = await renderApp('/lesson/bubble-sort', { lessons });
  await pressControl('checkbox', 'Bookmark Bubble sort');
  await typeText('My note', 'Earlier note');
  app.storage.faults.readDelayMs = 1000;
  await app.launch('/lesson/heap-sort');
  await advanceTime(1000);
  await advanceTime(1000);
  await pressControl('checkbox', 'Bookmark Heap sort');

  app.storage.faults.readDelayMs = 0;
  await app.launch('/bookmarks');

  expect(getListedTitles()).toEqual(['Heap sort', 'Bubble sort']);
  await pressTab('Home');
  await pressButton('Open Bubble sort');
  expect(screen.getByLabelText('My note')).toHaveDisplayValue('Earlier note');
});

it('keeps the splash screen until the stored settings are loaded', async () => {
  const app = installApp();
  app.storage.faults.readDelayMs = 1000;
  jest.mocked(SplashScreen.hide).mockClear();
  await app.launch();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await advanceTime(1000);

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('never applies the system theme at launch when another theme is stored', async () => {
  const app = await renderApp('/settings');
  await pressTab('Dark');
  jest.mocked(SystemUI.setBackgroundColorAsync).mockClear();

  await app.launch();

  expect(jest.mocked(SystemUI.setBackgroundColorAsync).mock.calls).toEqual([
    [COLORS.dark.background],
  ]);
});

it('names a full disk as the cause of a failed first download', async () => {
  const app = installApp();
  app.storage.faults.isDiskFull = true;

  await app.launch();

  expect(
    screen.getByText("Couldn't load lessons. Free some space on your phone.")
  ).toBeOnTheScreen();
});
