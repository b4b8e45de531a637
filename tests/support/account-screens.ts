import { fireEvent, screen } from '@testing-library/react-native';

import { createServerWithAccounts, createSignedInDevice } from './accounts';
import { perform, press, renderApp, type RenderedApp } from './render-app';
import { FakeDevice } from '../fakes/fake-device';
import { PASSWORD, visitor } from '../fixtures/accounts';

export const ARTWORK_URL = '/artwork/red-sails';

export function renderAsGuest(
  url: string,
  server = createServerWithAccounts(),
): Promise<RenderedApp> {
  return renderApp(url, new FakeDevice(server));
}

export async function renderSignedIn(
  url: string,
  profile = visitor,
  server = createServerWithAccounts(),
): Promise<RenderedApp> {
  return renderApp(url, await createSignedInDevice(profile, server));
}

/** Replaces a field's text at once, as pasting and autofill do. */
export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await perform(() => {});
}

/** Sign In must be the visible screen. */
export async function signInWithPassword({ email } = visitor, password = PASSWORD): Promise<void> {
  await press('Use a password instead');
  await fillField('Email', email);
  await fillField('Password', password);
  await press('Sign in');
}

export async function postComment(body: string): Promise<void> {
  await fillField('Your comment', body);
  await press('Post comment');
}

export async function resumeApp(device: FakeDevice): Promise<void> {
  await perform(() => {
    device.setForeground(false);
    device.setForeground(true);
  });
}
