import { type CatalogIndex, findTourContent, listToursOnShow } from '@/lib/catalog/catalog-index';
import type { TourContent } from '@/types/catalog';

import type { DownloadsState } from './download-state';

/** The tours on show. A downloaded one keeps its stored stops until its update is complete. */
export function listPlayableTours(
  catalog: CatalogIndex,
  today: string,
  downloads: DownloadsState['downloads'],
): TourContent[] {
  return listToursOnShow(catalog, today).flatMap(
    ({ id }) => downloads[id]?.installed ?? findTourContent(catalog, id) ?? [],
  );
}
