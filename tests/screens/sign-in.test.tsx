import { screen } from '@testing-library/react-native';

import { buildRefusal } from '../fakes/fake-api-server';
import { visitor } from '../fixtures/accounts';
import {
  fillField,
  renderAsGuest,
  renderSignedIn,
  signInWithPassword,
} from '../support/account-screens';
import { perform, press, type RenderedApp } from '../support/render-app';

const NEW_EMAIL = 'new@example.com';

async function openSignIn(): Promise<RenderedApp> {
  const app = await renderAsGuest('/you');
  await press('Sign in or create an account');
  return app;
}

async function requestCode({ server }: RenderedApp, email: string): Promise<string> {
  await fillField('Email', email);
  await press('Email me a code');
  return server.accounts.codesByEmail.get(email.toLowerCase()) ?? '';
}

test('a code creates an account, and the visitor chooses a name', async () => {
  const app = await openSignIn();
  await fillField('6-digit code', await requestCode(app, NEW_EMAIL));

  await fillField('Display name', '  Noor ');
  await press('Continue');

  expect(app.getPathname()).toBe('/you');
  expect(screen.getByText('Noor')).toBeVisible();
});

test('a pasted code with a space signs in without another tap', async () => {
  const app = await openSignIn();
  const code = await requestCode(app, visitor.email);

  await fillField('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(screen.getByText(visitor.displayName)).toBeVisible();
});

test('a malformed email is refused beside the field, without a request', async () => {
  const app = await openSignIn();

  await requestCode(app, 'sam@example');

  expect(screen.getByText(/^Enter an email address/)).toBeVisible();
  expect(app.server.accounts.codesByEmail.size).toBe(0);
});

test('a wrong code shows its error', async () => {
  await requestCode(await openSignIn(), visitor.email);

  await fillField('6-digit code', '000000');

  expect(screen.getByText(/^That code is wrong or has expired/)).toBeVisible();
});

test('a new code can be requested only after the countdown', async () => {
  const app = await openSignIn();
  const firstCode = await requestCode(app, visitor.email);
  await perform(() => {}, 10_000);
  expect(screen.getByText('Send a new code in 20 s')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await perform(() => {}, 20_000);
  await press('Send a new code');

  expect(app.server.accounts.codesByEmail.get(visitor.email)).not.toBe(firstCode);
  expect(screen.getByText('Send a new code in 30 s')).toBeVisible();
});

test('a rate limit says how long to wait', async () => {
  const app = await openSignIn();
  app.server.replyOnce('POST /auth/code/request', buildRefusal(429, 'rate_limited', 610));

  await requestCode(app, visitor.email);

  expect(screen.getByText('Too many tries. Please wait 11 minutes.')).toBeVisible();
});

test('offline, the form says so and keeps the email', async () => {
  const app = await openSignIn();
  await perform(() => app.device.setOnline(false));

  await requestCode(app, visitor.email);

  expect(screen.getByText(/^We couldn’t reach the museum/)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(visitor.email);
});

test('a wrong password shows its error', async () => {
  await openSignIn();

  await signInWithPassword(visitor, 'not-the-password');

  expect(screen.getByText(/^That email and password don’t match/)).toBeVisible();
});

test('a forgotten password is reset by signing in with a code', async () => {
  const app = await openSignIn();
  await press('Use a password instead');
  await press('Forgot your password?');
  await fillField('6-digit code', await requestCode(app, visitor.email));

  await fillField('New password', 'a-new-long-password');
  await press('Save');

  expect(app.server.accounts.findByEmail(visitor.email)?.password).toBe('a-new-long-password');
  expect(app.getPathname()).toBe('/you');
});

test('the session survives a restart', async () => {
  const app = await openSignIn();
  await signInWithPassword();

  await app.restart('/you');

  expect(screen.getByText(visitor.email)).toBeVisible();
});

test('a link to Sign In opens the profile of a visitor who is signed in', async () => {
  const app = await renderSignedIn('/sign-in');

  expect(app.getPathname()).toBe('/profile');
});
