import { act } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

type AppStateListener = (status: AppStateStatus) => void;

const appStateListeners = new Set<AppStateListener>();

jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach(listener => listener(status)));
}

export function setWindowSize(size: { width: number; height: number; fontScale?: number }): void {
  const dimensions = { scale: 3, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}
