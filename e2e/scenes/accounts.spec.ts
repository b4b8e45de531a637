import { expect } from '@playwright/test';

import type { Profile } from '@/types/account';

import { API_URL } from '../support/addresses';
import { generateEmail } from '../support/mailbox';
import type { Phone } from '../support/phone';
import { defineScene } from '../support/scene';
import { keepScrolledToTop } from '../support/scrolling';
import { fillField, openSignedIn } from '../support/visitor-account';

// Scenes share the test logins, so they replace replies and never change an account.
async function changeProfile(phone: Phone, changes: Partial<Profile>) {
  await phone.page.route(`${API_URL}/me`, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), ...changes } }),
  );
}

async function requestCode(phone: Phone) {
  await phone.openApp('/sign-in');
  await fillField(phone, 'Email', generateEmail());
  await phone.press('Email me a code');
  await expect(phone.findText('Check your email')).toBeVisible();
}

async function expireSession(phone: Phone) {
  await openSignedIn(phone, 'visitor', '/you');
  await phone.page.route(`${API_URL}/me`, (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthenticated' } }),
  );
  await phone.page.reload();
  await expect(phone.findControl('Email me a code')).toBeVisible();
}

defineScene('you-guest', async (phone) => {
  await phone.openApp('/you');
  await expect(phone.findControl('Sign in or create an account')).toBeVisible();
});

defineScene('you-visitor', async (phone) => {
  await openSignedIn(phone, 'visitor', '/you');
  await expect(phone.findText('Sam Rivera')).toBeVisible();
});

defineScene('you-session-expired', async (phone) => {
  await expireSession(phone);
  await phone.press('Back');
});

defineScene('member-card-enlarged', async (phone) => {
  await openSignedIn(phone, 'member', '/you');
  await phone.press(/Show larger$/);
});

defineScene('sign-in', async (phone) => {
  await phone.openApp('/sign-in?reason=favourite&artworkId=red-sails-at-evening');
  await expect(phone.findControl('Email me a code')).toBeVisible();
});

defineScene('sign-in-session-expired', expireSession);

defineScene('sign-in-offline', async (phone) => {
  await phone.openApp('/sign-in');
  await fillField(phone, 'Email', generateEmail());
  await phone.cutConnection();
  await phone.press('Email me a code');
  await expect(phone.findText(/couldn’t reach the museum/)).toBeVisible();
});

defineScene('sign-in-wrong-code', async (phone) => {
  await requestCode(phone);
  await phone.page.route(`${API_URL}/auth/code/verify`, (route) =>
    route.fulfill({ status: 400, json: { code: 'invalid_code' } }),
  );
  await fillField(phone, '6-digit code', '204817');
  await expect(phone.findText(/That code is wrong/)).toBeVisible();
});

defineScene('sign-in-wrong-password', async (phone) => {
  await phone.openApp('/sign-in');
  await phone.press('Use a password instead');
  await fillField(phone, 'Email', generateEmail());
  await fillField(phone, 'Password', 'not-the-password');
  await phone.press('Sign in');
  await expect(phone.findText(/don’t match/)).toBeVisible();
});

defineScene('sign-in-reset-password', async (phone) => {
  await phone.openApp('/sign-in');
  await phone.press('Use a password instead');
  await phone.press('Forgot your password?');
});

defineScene('sign-up-name', async (phone) => {
  await requestCode(phone);
  const user: Profile = {
    id: 'new',
    email: generateEmail(),
    displayName: 'Visitor',
    createdAt: new Date().toISOString(),
    hasPassword: false,
    membership: null,
  };
  // The server would refuse the invented token, and the sync starts with the unlocks.
  await phone.page.route(`${API_URL}/unlocks`, (route) => route.abort());
  await phone.page.route(`${API_URL}/auth/code/verify`, (route) =>
    route.fulfill({ json: { token: 'invented', user, isNewAccount: true } }),
  );
  await fillField(phone, '6-digit code', '204817');
  await expect(phone.findText('Your account is ready')).toBeVisible();
});

defineScene('profile-member', async (phone) => {
  await openSignedIn(phone, 'member', '/profile');
  await expect(phone.findText('Patron')).toBeVisible();
});

defineScene('profile-not-a-member', async (phone) => {
  await openSignedIn(phone, 'visitor', '/profile');
  await expect(phone.findText('Not a member')).toBeVisible();
});

defineScene('profile-expired-with-long-text', async (phone) => {
  await changeProfile(phone, {
    displayName: 'Wilhelmina Featherstonehaugh-Cholmondely',
    email: 'wilhelmina.featherstonehaugh.cholmondely@correspondence.example.com',
    membership: { tier: 'friend', memberNo: 'F-0030-8200-1926-4417', expiresOn: '2025-11-30' },
  });
  await openSignedIn(phone, 'member', '/profile');
  await expect(phone.findText('Expired on 30 Nov 2025')).toBeVisible();
});

defineScene('profile-signed-out', async (phone) => {
  await phone.openApp('/profile');
  await expect(phone.findControl('Sign in')).toBeVisible();
});

defineScene('change-name', async (phone) => {
  await openSignedIn(phone, 'visitor', '/change-name');
  await expect(phone.findControl('Save')).toBeVisible();
});

defineScene('change-password', async (phone) => {
  await openSignedIn(phone, 'visitor', '/set-password');
  await fillField(phone, 'New password', 'short');
  await phone.press('Save');
  await expect(phone.findText('Use 8 to 128 characters.')).toBeVisible();
});

defineScene('sign-out-with-unsent-actions', async (phone) => {
  await openSignedIn(phone, 'visitor', '/artwork/regatta');
  await phone.simulate({ isOffline: true });
  await phone.press('Add to Favourites');
  await expect(phone.findText('Pending')).toBeVisible();
  await phone.page.goto('/profile');
  await phone.press('Sign out');
});

defineScene('delete-account', async (phone) => {
  await openSignedIn(phone, 'visitor', '/profile');
  await phone.press('Delete account');
  await phone.press('Delete my comments too', 'checkbox');
});

defineScene('settings', async (phone) => {
  await phone.openApp('/settings');
  await expect(phone.findText('Appearance')).toBeVisible();
});

defineScene('settings-privacy', async (phone) => {
  await openSignedIn(phone, 'visitor', '/settings');
  await keepScrolledToTop(phone.findControl('Privacy', 'heading'));
});
