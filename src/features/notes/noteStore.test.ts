import { loadStoredData } from '@/features/launch/loadStoredData';
import { readHookResult } from '@test/readHookResult';
import { createSyncedServices } from '@test/storedCatalog';

import { MAX_NOTE_LENGTH, retryNoteSave, setNoteText, useNote } from './noteStore';

const NOTE_KEY = 'personal:note:stack';

let storage;

const getNote = (lessonId = 'stack') => readHookResult(useNote, lessonId);

async function saveNote(text, lessonId = 'stack') {
  setNoteText(lessonId, text);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ storage } = await createSyncedServices());
});

afterEach(() => jest.useRealTimers());

test('saves every character without waiting for a timer', async () => {
  await saveNote(' Last in,\nfirst out ');

  await loadStoredData(storage);

  expect(getNote()).toEqual({ text: ' Last in,\nfirst out ', saveStatus: 'saved' });
});

test('keeps a separate note for each lesson', async () => {
  setNoteText('stack', 'LIFO');
  await saveNote('FIFO', 'queue');

  await loadStoredData(storage);

  expect(['stack', 'queue', 'trie'].map(id => getNote(id).text)).toEqual(['LIFO', 'FIFO', '']);
});

test.each(['', ' \n'])('the text %j deletes the record and stays in the field', async text => {
  await saveNote('LIFO');

  await saveNote(text);

  expect(storage.entries.has(NOTE_KEY)).toBe(false);
  expect(getNote()).toEqual({ text, saveStatus: 'saved' });
});

test('truncates at the maximum length without splitting a surrogate pair', async () => {
  const prefix = 'x'.repeat(MAX_NOTE_LENGTH - 1);

  await saveNote(`${prefix}😀`);

  expect(getNote().text).toBe(prefix);
});

describe('while each write takes one second', () => {
  beforeEach(() => {
    storage.faults.writeDelayMs = 1000;
  });

  test('the text never reverts and the last text is stored', async () => {
    for (const text of ['L', 'LI', 'LIF', 'LIFO']) {
      setNoteText('stack', text);
      await jest.advanceTimersByTimeAsync(400);
      expect(getNote().text).toBe(text);
    }
    await jest.runAllTimersAsync();

    await loadStoredData(storage);
    expect(getNote().text).toBe('LIFO');
  });

  test('the status is saving until the last text is stored', async () => {
    await saveNote('L');
    await saveNote('LI');

    await jest.advanceTimersByTimeAsync(1999);
    expect(getNote().saveStatus).toBe('saving');
    await jest.advanceTimersByTimeAsync(1);
    expect(getNote().saveStatus).toBe('saved');
  });
});

describe('when the disk is full', () => {
  beforeEach(async () => {
    storage.faults.isDiskFull = true;
    await saveNote('LIFO');
  });

  test('reports the failure and keeps the text', () => {
    expect(getNote()).toEqual({ text: 'LIFO', saveStatus: 'failed' });
  });

  test('saves on retry', async () => {
    storage.faults.isDiskFull = false;

    retryNoteSave('stack');
    await jest.runAllTimersAsync();

    await loadStoredData(storage);
    expect(getNote().text).toBe('LIFO');
  });
});

describe('when the stored note could not be read at launch', () => {
  beforeEach(async () => {
    await saveNote('LIFO');
    storage.faults.unreadableKeys = [NOTE_KEY];
    await loadStoredData(storage);
    storage.faults.unreadableKeys = [];
  });

  test('reports it as unreadable', () => {
    expect(getNote()).toEqual({ text: '', saveStatus: 'unreadable' });
  });

  test('blank text does not delete it', async () => {
    await saveNote('');

    expect(storage.entries.get(NOTE_KEY)).toContain('LIFO');
  });

  test('reads it on retry', async () => {
    retryNoteSave('stack');
    await jest.runAllTimersAsync();

    expect(getNote()).toEqual({ text: 'LIFO', saveStatus: 'saved' });
  });
});
