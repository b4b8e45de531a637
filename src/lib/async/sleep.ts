/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(finish, durationMs);
    signal?.addEventListener('abort', finish);

    function finish(): void {
      clearTimeout(timeout);
      signal?.removeEventListener('abort', finish);
      resolve();
    }
  });
}
