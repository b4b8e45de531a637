import type { Unsubscribe } from '@/device/subscription';

import type { CollectionServices } from './collection-services';
import type { CoreServices } from './core-services';

export type AccountServices = Awaited<ReturnType<typeof loadAccountServices>>;

export async function loadAccountServices(_services: CoreServices & CollectionServices) {
  return {};
}

export function startAccountServices(
  _services: CoreServices & CollectionServices & AccountServices,
): Unsubscribe[] {
  return [];
}
