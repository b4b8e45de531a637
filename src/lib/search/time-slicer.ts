import { sleep } from '@/lib/async/sleep';

const SLICE_DURATION_MS = 8;

/** Splits a long computation into short tasks, so that touches and typing are handled between. */
export class TimeSlicer {
  private sliceStartMs = performance.now();

  get isSliceExpired(): boolean {
    return performance.now() - this.sliceStartMs >= SLICE_DURATION_MS;
  }

  async yieldToEventLoop(): Promise<void> {
    await sleep(0);
    this.sliceStartMs = performance.now();
  }
}
