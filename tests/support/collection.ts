import { screen, userEvent } from '@testing-library/react-native';

import type { Artwork } from '@/types/catalog';

import { perform } from './render-app';
import { FakeApiServer } from '../fakes/fake-api-server';
import { FakeDevice } from '../fakes/fake-device';
import { buildCatalog } from '../fixtures/catalog';

export const LOCKED_TITLE = 'The Harbourmaster’s Cat';

export function createDeviceWithArtworks(artworks: Artwork[]): FakeDevice {
  return new FakeDevice(new FakeApiServer(buildCatalog({ artworks })));
}

export async function scanCode(device: FakeDevice, payload: string): Promise<void> {
  await perform(() => device.camera.scanCode(payload));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
  await perform(() => {});
}

export function typeQuery(text: string): Promise<void> {
  return fillField('Search the museum', text);
}
