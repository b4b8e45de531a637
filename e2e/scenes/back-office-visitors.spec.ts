import { expect } from '@playwright/test';

import { ADMIN_URL, defineBackOfficeScene } from '../support/back-office';

const PATHS_BY_SCENE_NAME = {
  'admin-comments': '/comments',
  'admin-comments-no-results': '/comments?q=xylophone',
  'admin-stopped-visitors': '/comments/stopped',
  'admin-word-filter': '/comments/word-filter',
  'admin-memberships': '/memberships',
};

for (const [name, path] of Object.entries(PATHS_BY_SCENE_NAME)) {
  defineBackOfficeScene(name, (page) => page.goto(`${ADMIN_URL}${path}`));
}

defineBackOfficeScene('admin-membership-errors', async (page) => {
  await page.goto(`${ADMIN_URL}/memberships/new`);
  await page.getByLabel('Email').fill('member@example.com');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('already has a membership')).toBeVisible();
});
