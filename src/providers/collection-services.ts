import type { Unsubscribe } from '@/device/subscription';

import type { CoreServices } from './core-services';

export type CollectionServices = Awaited<ReturnType<typeof loadCollectionServices>>;

export async function loadCollectionServices(_services: CoreServices) {
  return {};
}

export function startCollectionServices(
  _services: CoreServices & CollectionServices,
): Unsubscribe[] {
  return [];
}
