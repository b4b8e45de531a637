import { expect } from '@playwright/test';

import type { Catalog } from '@/types/catalog';

import { API_URL } from './addresses';
import type { Phone } from './phone';

/** Waits until the preview's file storage holds the image of every floor. */
export async function waitForStoredFloors(phone: Phone): Promise<void> {
  const { mapFloors }: Catalog = await (await fetch(`${API_URL}/sync`)).json();
  const paths = mapFloors.map(({ imageUrl }) => imageUrl.replace('/media', ''));
  const countMissingFiles = () =>
    phone.page.evaluate(async (filePaths) => {
      const responses = await Promise.all(filePaths.map((path) => caches.match(path)));
      return responses.filter((response) => !response).length;
    }, paths);
  await expect.poll(countMissingFiles, { timeout: 60_000 }).toBe(0);
}
