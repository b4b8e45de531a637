const DEBOUNCE_MS = 2000;

/** The camera reports a code many times a second. This accepts it once each time it enters view. */
export class ScanDebouncer {
  private readonly lastSeenMsByPayload = new Map<string, number>();

  acceptScan(payload: string, nowMs: number): boolean {
    const lastSeenMs = this.lastSeenMsByPayload.get(payload) ?? -Infinity;
    this.lastSeenMsByPayload.set(payload, nowMs);
    return nowMs - lastSeenMs >= DEBOUNCE_MS;
  }
}
