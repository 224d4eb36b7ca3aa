interface TimeoutOptions {
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Rejects after `timeoutMs` or when `signal` aborts, without waiting for `task`. The task's own
 * signal aborts whenever the returned promise settles, so that no request outlives a failure.
 */
export async function runWithTimeout<Result>(
  { timeoutMs, signal }: TimeoutOptions,
  task: (taskSignal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const interruption = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Timeout of ${timeoutMs} ms exceeded`)), timeoutMs);
    signal?.addEventListener('abort', () => reject(new Error('The task was aborted')));
  });
  try {
    return await Promise.race([task(controller.signal), interruption]);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
