import { act, createElement } from 'react';
import { create } from 'react-test-renderer';

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

/** Mounts `useHook` once and returns its result. Unlike `renderHook`, it runs without React Native. */
export function readHookResult<Args extends unknown[], Result>(
  useHook: (...args: Args) => Result,
  ...args: Args
): Result | undefined {
  const results: Result[] = [];
  function HookConsumer() {
    results.push(useHook(...args));
    return null;
  }

  let renderer: ReturnType<typeof create> | undefined;
  act(() => {
    renderer = create(createElement(HookConsumer));
  });
  act(() => renderer?.unmount());
  return results.at(-1);
}
