import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StatusBar } from 'react-native';
import { COLORS } from '@/constants/colors';
import { createLesson } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { moveSlider, pressButton, pressControl, pressTab, typeText } from '@test/userActions';

describe('dark theme', () => {
  beforeEach(async () => {
    await renderApp('/settings');
    await pressTab('Dark');
  });

  it('recolours the text', () => {
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: COLORS.dark.text,
    });
  });

  it('lightens the status bar', () => {
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });
});

describe('code font size', () => {
  it('updates the preview', async () => {
    await renderApp('/settings');
    const getPreview = () =>
      screen.getByText('for item in items:', { includeHiddenElements: true });
    expect(getPreview()).toHaveStyle({ fontSize: 14 });

    await moveSlider('Code font size', 20);

    expect(getPreview()).toHaveStyle({ fontSize: 20 });
  });

  it('is adjustable with a screen reader', async () => {
    await renderApp('/settings');
    const slider = screen.getByRole('adjustable', { name: 'Code font size' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(slider).toHaveAccessibilityValue({ text: '15' });
  });

  it('applies to lessons after a restart', async () => {
    const app = await renderApp('/settings');
    await moveSlider('Code font size', 18);

    await app.launch('/lesson/bubble-sort');

    expect(screen.getByText('OUTPUT items')).toHaveStyle({ fontSize: 18 });
  });
});

describe('Sync now', () => {
  it.each([
    [null, 'Lessons are up to date'],
    [503, "Couldn't sync. Check your connection."],
  ])('with the error status %j reports %j', async (status, message) => {
    const { api } = await renderApp('/settings');
    api.setErrorStatus(status);

    await pressButton(/^Sync now/);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('is disabled during a sync', async () => {
    const { api } = await renderApp('/settings');
    api.setDelay(1000);

    await pressButton(/^Sync now/);

    expect(screen.getByRole('button', { name: 'Sync now, Syncing…' })).toBeDisabled();
  });
});

it('measures storage again after a sync', async () => {
  const { api } = await renderApp('/settings');
  expect(screen.getByText('1 KB')).toBeOnTheScreen();

  api.saveLesson(createLesson({ explanationMd: 'x'.repeat(10_000) }));
  await pressButton(/^Sync now/);

  expect(screen.getByText('11 KB')).toBeOnTheScreen();
});

describe('Clear personal data', () => {
  async function openConfirmation() {
    const { storage } = await renderApp('/lesson/bubble-sort');
    await pressControl('checkbox', 'Bookmark Bubble sort');
    await typeText('My note', 'A note');
    await pressButton('Mark complete');
    await pressButton('Back');
    await pressTab('Search');
    await typeText('Search lessons', 'bubble');
    fireEvent(screen.getByLabelText('Search lessons'), 'submitEditing');
    await pressTab('Settings');
    await pressButton('Clear personal data');
    return () => [...storage.entries.keys()].filter(key => key.startsWith('personal:'));
  }

  it('deletes nothing on Cancel', async () => {
    const getPersonalKeys = await openConfirmation();
    await pressButton('Cancel');
    expect(getPersonalKeys()).toHaveLength(5);
  });

  it('leaves no personal key on Confirm', async () => {
    const getPersonalKeys = await openConfirmation();
    await pressButton('Confirm');
    expect(getPersonalKeys()).toEqual([]);
  });

  it('empties the search field', async () => {
    await openConfirmation();
    await pressButton('Confirm');

    await pressTab('Search');

    expect(screen.getByLabelText('Search lessons')).toHaveDisplayValue('');
  });

  it('discards cached thumbnails', async () => {
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
    await openConfirmation();

    await pressButton('Confirm');

    expect(clearMemoryCache).toHaveBeenCalled();
  });

  it('reports a storage failure', async () => {
    const { storage } = await renderApp('/lesson/bubble-sort');
    await pressButton('Back');
    await pressTab('Settings');
    storage.faults.isDiskFull = true;

    await pressButton('Clear personal data');
    await pressButton('Confirm');

    expect(screen.getByText("Couldn't clear everything. Try again.")).toBeOnTheScreen();
  });
});

it.each(['What stays on this phone', 'What YouTube receives', 'SIL Open Font License 1.1'])(
  'covers %j in About',
  async text => {
    await renderApp('/settings');
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
);
