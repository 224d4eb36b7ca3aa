import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useStartSync } from '@/features/sync/hooks/useStartSync';
import { createServicesWrapper } from '@test/createServicesWrapper';
import { createLesson } from '@test/factories';
import { createSyncedServices } from '@test/storedCatalog';

import { getLessonBodyKey } from '../catalogStorage';
import { useCatalog } from '../catalogStore';
import { useLessonBody } from './useLessonBody';

const LESSON = createLesson({ python: 'original' });

let services;

function useLesson(lessonId) {
  const { data, isError } = useLessonBody(useCatalog().lessonsById.get(lessonId));
  return { python: data?.python, isError, startSync: useStartSync() };
}

function renderLesson() {
  return renderHook(useLesson, {
    initialProps: LESSON.id,
    wrapper: createServicesWrapper(services),
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createSyncedServices([LESSON, createLesson({ id: 'other', python: 'other' })]);
});

afterEach(() => jest.useRealTimers());

test('keeps the previous body while an edited one loads', async () => {
  const { result } = renderLesson();
  await waitFor(() => expect(result.current.python).toBe('original'));
  services.contentApi.updateLesson(LESSON.id, { python: 'edited' });
  services.storage.faults.readDelayMs = 500;

  await act(() => Promise.all([result.current.startSync(), jest.advanceTimersByTimeAsync(500)]));

  expect(result.current.python).toBe('original');
  await waitFor(() => expect(result.current.python).toBe('edited'));
});

test("does not keep another lesson's body", async () => {
  const { result, rerender } = renderLesson();
  await waitFor(() => expect(result.current.python).toBe('original'));

  rerender('other');

  expect(result.current.python).toBeUndefined();
  await waitFor(() => expect(result.current.python).toBe('other'));
});

test('an unreadable body is an error until the next successful sync', async () => {
  services.storage.entries.set(getLessonBodyKey(LESSON), 'corrupt');
  const { result } = renderLesson();
  await waitFor(() => expect(result.current.isError).toBe(true));

  await act(() => result.current.startSync());

  await waitFor(() => expect(result.current).toMatchObject({ python: 'original', isError: false }));
});
