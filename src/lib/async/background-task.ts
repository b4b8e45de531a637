const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** When to run next: at `runAtMs`, after a growing delay ("retry"), or only on request ("done"). */
export type TaskOutcome = { runAtMs: number } | 'retry' | 'done';

/** Runs `runTask`, which must not reject, on request and never twice at once. */
export class BackgroundTask {
  private isStarted = false;
  private isRunning = false;
  private isRequested = false;
  private failureCount = 0;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly runTask: () => Promise<TaskOutcome>) {}

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.timeout);
  }

  /** A request during a run causes one more run after it. */
  requestRun(): void {
    this.isRequested = true;
    if (!this.isRunning) void this.runWhileRequested();
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    while (this.isStarted && this.isRequested) {
      this.isRequested = false;
      clearTimeout(this.timeout);
      const outcome = await this.runTask();
      this.failureCount = outcome === 'retry' ? this.failureCount + 1 : 0;
      if (outcome === 'done' || !this.isStarted) continue;
      const delayMs = outcome === 'retry' ? this.getRetryDelayMs() : outcome.runAtMs - Date.now();
      this.timeout = setTimeout(() => this.requestRun(), delayMs);
    }
    this.isRunning = false;
  }

  private getRetryDelayMs(): number {
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), MAX_RETRY_DELAY_MS);
  }
}
