import { screen } from '@testing-library/react-native';

import type { Membership } from '@/types/account';

import { buildRefusal } from '../fakes/fake-api-server';
import { buildComment, member, visitor } from '../fixtures/accounts';
import { fillField, renderSignedIn } from '../support/account-screens';
import { createServerWithAccounts, listCommentBodies } from '../support/accounts';
import { perform, press } from '../support/render-app';

const CARD_LABEL = /^Meridian Gallery, Patron, Amara Okafor, P-001926/;

test('the visitor’s name on You opens the profile', async () => {
  const app = await renderSignedIn('/you');

  await press(/Sam Rivera/);

  expect(app.getPathname()).toBe('/profile');
});

describe('membership', () => {
  test.each<[Membership['expiresOn'], string]>([
    ['2027-01-11', 'Valid until 11 Jan 2027'],
    ['2027-01-10', 'Expired on 10 Jan 2027'],
    [null, 'No expiry date'],
  ])('on 11 January, the expiry date %s reads "%s"', async (expiresOn, expectedText) => {
    const server = createServerWithAccounts();
    server.accounts.addAccount({
      ...member,
      membership: { tier: 'friend', memberNo: 'F-1', expiresOn },
    });

    await renderSignedIn('/profile', member, server);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a visitor without a membership is told how to join', async () => {
    await renderSignedIn('/profile');

    expect(screen.getByText('Not a member')).toBeVisible();
  });

  test('the member card shows at launch while every request hangs', async () => {
    const app = await renderSignedIn('/you', member);
    app.server.delayMs = 60_000;

    await app.restart('/you');

    expect(screen.getByRole('button', { name: CARD_LABEL })).toBeVisible();
  });

  test('a tap enlarges the QR code at full brightness, until it is closed', async () => {
    const { device } = await renderSignedIn('/you', member);

    await press(CARD_LABEL);
    expect(screen.getByRole('img', { name: 'QR code of member number P-001926' })).toBeVisible();
    expect(device.display.brightness).toBe(1);
    await press('Close');

    expect(device.display.brightness).toBeNull();
  });

  test('leaving the app restores the brightness', async () => {
    const { device } = await renderSignedIn('/you', member);
    await press(CARD_LABEL);

    await perform(() => device.setForeground(false));

    expect(device.display.brightness).toBeNull();
  });
});

describe('name and password', () => {
  test('a changed name shows on the profile', async () => {
    await renderSignedIn('/profile');
    await press('Change name');

    await fillField('Display name', 'Sam R.');
    await press('Save');

    expect(screen.getByText('Sam R.')).toBeVisible();
  });

  test.each([' ', 'a'.repeat(41)])('the name "%s" is refused', async (displayName) => {
    await renderSignedIn('/change-name');

    await fillField('Display name', displayName);
    await press('Save');

    expect(screen.getByText('Use 1 to 40 characters.')).toBeVisible();
  });

  test.each([
    ['short', /^Use 8 to 128 characters/],
    ['password123', /^That password is too easy to guess/],
  ])('the password "%s" is refused', async (password, expectedMessage) => {
    await renderSignedIn('/set-password');

    await fillField('New password', password);
    await press('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('a wrong current password is shown at that field', async () => {
    const { server } = await renderSignedIn('/set-password');
    server.replyOnce('PUT /me/password', buildRefusal(403, 'current_password_incorrect'));

    await fillField('New password', 'a-new-long-password');
    await press('Save');

    expect(screen.getByHintText(/^That isn’t your current/)).toHaveAccessibleName(
      'Current password',
    );
  });
});

describe('signing out', () => {
  test('it revokes the token', async () => {
    const { server } = await renderSignedIn('/profile');

    await press('Sign out');
    await press('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(server.accounts.userIdsByToken.size).toBe(0);
  });

  test('it warns about unsent actions', async () => {
    const { device, services } = await renderSignedIn('/profile');
    await perform(() => device.setOnline(false));
    await perform(() => services.offlineQueue.postComment('red-sails', 'Unsent'));

    await press('Sign out');

    expect(screen.getByText(/^1 change hasn’t been sent yet/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function openDeletionDialog() {
    const app = await renderSignedIn('/profile');
    app.server.comments.push(buildComment(visitor, 'Mine'));
    await press('Delete account');
    return app;
  }

  test('it removes the account and signs out', async () => {
    const { server } = await openDeletionDialog();

    await press('Delete for good');

    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
    expect(screen.queryByText(visitor.email)).toBeNull();
    expect(server.accounts.findByEmail(visitor.email)).toBeUndefined();
  });

  test('it leaves the comments by default', async () => {
    const { server } = await openDeletionDialog();

    await press('Delete for good');

    expect(listCommentBodies(server)).toEqual(['Mine']);
  });

  test('it clears the assistant’s conversation', async () => {
    const { services } = await openDeletionDialog();
    await perform(() => services.chat.sendQuestion('Private question'));

    await press('Delete for good');

    expect(services.chatHistoryStore.getState().messages).toEqual([]);
  });

  test('it deletes the comments on request', async () => {
    const { server } = await openDeletionDialog();

    await press('Delete my comments too', 'checkbox');
    await press('Delete for good');

    expect(listCommentBodies(server)).toEqual([]);
  });

  test('offline, it fails visibly and keeps the session', async () => {
    const { device, services } = await openDeletionDialog();
    await perform(() => device.setOnline(false));

    await press('Delete for good');

    expect(screen.getByText(/^We couldn’t reach the museum/)).toBeOnTheScreen();
    expect(services.session.getUserId()).toBe(visitor.id);
  });
});
