import { sleep } from './sleep';

const BATCH_SIZE = 500;

/** Maps a long list without blocking touches: the event loop runs between batches. */
export async function mapInBatches<Input, Output>(
  items: readonly Input[],
  mapItem: (item: Input) => Output,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await sleep(0);
    outputs.push(...items.slice(start, start + BATCH_SIZE).map(mapItem));
  }
  return outputs;
}
