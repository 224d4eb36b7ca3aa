import { onlineManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { createServicesWrapper } from '@test/createServicesWrapper';
import { createSyncedServices } from '@test/storedCatalog';

import { useStartSync } from './useStartSync';

let contentApi;
let hook;

beforeEach(async () => {
  const services = await createSyncedServices();
  contentApi = services.contentApi;
  jest.spyOn(contentApi, 'fetchLessons');
  hook = renderHook(useStartSync, { wrapper: createServicesWrapper(services) });
});

afterEach(() => onlineManager.setOnline(true));

test('returns the same function on every render', () => {
  const startSync = hook.result.current;

  hook.rerender();

  expect(hook.result.current).toBe(startSync);
});

test('consecutive calls each sync', async () => {
  expect([await hook.result.current(), await hook.result.current()]).toEqual([true, true]);
  expect(contentApi.fetchLessons).toHaveBeenCalledTimes(2);
});

test('while offline, resolves with false after one retry', async () => {
  onlineManager.setOnline(false);
  contentApi.setUnreachable(true);

  expect(await hook.result.current()).toBe(false);
  expect(contentApi.fetchLessons).toHaveBeenCalledTimes(2);
});
