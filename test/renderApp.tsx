import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { dismissToast } from '@/components/ui/toastStore';
import { ServicesProvider, type Services } from '@/context/ServicesContext';
import { useCategoryFilterStore } from '@/features/category/categoryFilterStore';
import { resetSearch } from '@/features/search/searchStore';
import type { CategoryRecord, LessonRecord } from '@/lib/api/contentApi';
import { createFakeApi, type FakeApi } from '../dev/fakeApi';
import { FakeVideoPlayer } from '../dev/FakeVideoPlayer';
import { setWindowSize } from './device';
import { createCategory, createLesson } from './factories';
import { emitNetworkEvent, setNetworkState } from './fakeNetwork';
import { createMemoryStorage } from './memoryStorage';
import { createFaultyStorage } from './storageFaults';
import { advanceTime } from './userActions';

interface TestAppOptions {
  categories?: CategoryRecord[];
  lessons?: LessonRecord[];
  VideoPlayer?: Services['VideoPlayer'];
}

export interface TestApp {
  api: FakeApi;
  storage: ReturnType<typeof createFaultyStorage>;
  /** Mounts the real routes. A later call restarts the app on the same storage and API. */
  launch: (initialUrl?: string) => Promise<void>;
  setOnline: (isOnline: boolean) => Promise<void>;
}

/** A fresh installation on an online 390×844 phone, not yet launched. */
export function installApp({
  categories = [createCategory()],
  lessons = [createLesson()],
  VideoPlayer = FakeVideoPlayer,
}: TestAppOptions = {}): TestApp {
  const api = createFakeApi({ categories, lessons });
  const storage = createFaultyStorage(createMemoryStorage());
  const services = { contentApi: api, storage, VideoPlayer };
  let isRunning = false;
  jest.useFakeTimers();
  setNetworkState(true);
  setWindowSize({ width: 390, height: 844 });

  function ServicesWrapper({ children }: PropsWithChildren) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }

  return {
    api,
    storage,
    async launch(initialUrl = '/') {
      if (isRunning) screen.unmount();
      isRunning = true;
      dismissToast();
      resetSearch();
      useCategoryFilterStore.setState(useCategoryFilterStore.getInitialState());
      renderRouter('./src/app', { initialUrl, wrapper: ServicesWrapper });
      await advanceTime();
    },
    async setOnline(isOnline) {
      api.setUnreachable(!isOnline);
      setNetworkState(isOnline);
      act(emitNetworkEvent);
      await advanceTime();
    },
  };
}

export async function renderApp(initialUrl = '/', options?: TestAppOptions): Promise<TestApp> {
  const app = installApp(options);
  await app.launch(initialUrl);
  return app;
}
