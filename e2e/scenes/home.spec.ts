import { expect } from '@playwright/test';

import { defineScene } from '../support/scene';

defineScene('home', async (phone) => {
  await phone.openApp();
  await expect(phone.findText(/^Good /)).toBeVisible();
});
