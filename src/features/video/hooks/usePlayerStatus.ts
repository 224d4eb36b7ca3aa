import { useEffect, useState } from 'react';
import { useOnScreenHidden } from '@/hooks/useOnScreenHidden';

/** The player reports no error for a network failure; it just never becomes ready. */
const READY_TIMEOUT_MS = 15_000;

type PlayerStatus = 'idle' | 'loading' | 'playing' | 'unavailable';

/** Returns to `idle` when the screen is hidden, since YouTube forbids background playback. */
export function usePlayerStatus(): [PlayerStatus, (status: PlayerStatus) => void] {
  const [status, setStatus] = useState<PlayerStatus>('idle');

  useOnScreenHidden(() => setStatus('idle'));

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('unavailable'), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return [status, setStatus];
}
