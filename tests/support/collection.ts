import { screen, userEvent } from '@testing-library/react-native';

import { perform } from './render-app';
import type { FakeDevice } from '../fakes/fake-device';

export const LOCKED_TITLE = 'The Harbourmaster’s Cat';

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
