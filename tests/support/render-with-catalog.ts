import type { Catalog } from '@/types/catalog';

import { renderApp, type RenderedApp } from './render-app';
import { FakeApiServer } from '../fakes/fake-api-server';
import { FakeDevice } from '../fakes/fake-device';
import { buildCatalog } from '../fixtures/catalog';

/** Renders the app against a server whose catalogue differs from the fixture by `overrides`. */
export function renderWithCatalog(
  initialUrl: string,
  overrides: Partial<Catalog>,
): Promise<RenderedApp> {
  return renderApp(initialUrl, new FakeDevice(new FakeApiServer(buildCatalog(overrides))));
}
