/**
 * Runs `work` until it ends, `timeoutMs` passes or `cancel` fires, and then aborts the signal that
 * it was given. It does not wait for the work to notice: expo/fetch drops its abort listener when a
 * connection fails, and a read begun at that moment never settles.
 */
export function withDeadline<T>(
  timeoutMs: number,
  cancel: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<T>
): Promise<T> {
  const stop = new AbortController();
  return new Promise<T>((resolve, reject) => {
    const onCancel = () => reject(new Error('The load was cancelled'));
    if (cancel?.aborted) return onCancel();
    const timer = setTimeout(() => reject(new Error('The load took too long')), timeoutMs);
    cancel?.addEventListener('abort', onCancel);
    stop.signal.addEventListener('abort', () => {
      clearTimeout(timer);
      cancel?.removeEventListener('abort', onCancel);
    });
    work(stop.signal).then(resolve, reject);
  }).finally(() => stop.abort());
}
