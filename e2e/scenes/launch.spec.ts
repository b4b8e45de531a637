import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { defineScene } from '../support/scene';

defineScene('first-launch-loading', async (phone) => {
  await phone.page.route(`${API_URL}/sync*`, () => {});
  await phone.openApp();
  await expect(phone.findControl('Loading', 'progressbar')).toBeVisible();
});

defineScene('first-launch-offline', async (phone) => {
  await phone.page.route(`${API_URL}/**`, (route) => route.abort());
  await phone.openApp();
  await expect(phone.findControl('Try again')).toBeVisible();
});

defineScene('launch-failed', async (phone) => {
  await phone.page.addInitScript(() => {
    caches.open = () => {
      throw new Error('Storage is unavailable.');
    };
  });
  await phone.openApp();
  await expect(phone.findText('Sotto couldn’t start')).toBeVisible();
});

defineScene('not-found', async (phone) => {
  await phone.openApp('/tour/absent');
  await expect(phone.findControl('Go to Home')).toBeVisible();
});
