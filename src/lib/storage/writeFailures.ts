type WriteFailureListener = (error: unknown) => void;

const listeners = new Set<WriteFailureListener>();

/**
 * Calls `listener` when a bookmark, a lesson's progress or a setting could not be saved.
 * Returns the function that unsubscribes it.
 */
export function subscribeToWriteFailures(listener: WriteFailureListener): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function reportWriteFailure(error: unknown): void {
  listeners.forEach(listener => listener(error));
}
