import { expect, type Page } from '@playwright/test';

import { ADMIN_URL, defineBackOfficeScene, endStaffSession } from '../support/back-office';

const PATHS_BY_SCENE = {
  dashboard: '/',
  museum: '/museum',
  exhibitions: '/exhibitions',
  exhibition: '/exhibitions/harbour-stories',
  'exhibition-in-use': '/exhibitions/harbour-stories/delete',
  events: '/events',
  event: '/events/highlights-walk',
  outlets: '/outlets',
  outlet: '/outlets/gallery-shop',
  artworks: '/artworks',
  'artworks-no-match': '/artworks?q=zzzz',
  artwork: '/artworks/meridian-line-to-new-york',
  tours: '/tours',
  tour: '/tours/harbour-detectives',
  'tour-new': '/tours/new',
  'tour-delete': '/tours/harbour-detectives/delete',
  stops: '/stops',
  floors: '/floors',
  floor: '/floors/2',
  pins: '/pins?filter=1',
  pin: '/pins/pin-auditorium',
  staff: '/staff',
  'not-found': '/artworks/missing',
  'sign-in': '/sign-in',
  'signed-in-again': '/signed-in',
};

for (const [name, path] of Object.entries(PATHS_BY_SCENE)) {
  defineBackOfficeScene(`admin-${name}`, (page) => page.goto(ADMIN_URL + path));
}

async function openStop(page: Page, labelNumber: number): Promise<void> {
  await page.goto(`${ADMIN_URL}/stops?q=${labelNumber}`);
  await page.getByRole('link', { name: `Stop ${labelNumber}` }).click();
  await expect(page.getByLabel('Stop number')).toBeVisible();
}

defineBackOfficeScene('admin-stop-kids', (page) => openStop(page, 701));

defineBackOfficeScene('admin-stop-building', (page) => openStop(page, 502));

defineBackOfficeScene('admin-stop-video', (page) => openStop(page, 104));

defineBackOfficeScene('admin-stop-errors', async (page) => {
  await page.goto(`${ADMIN_URL}/stops/new`);
  await page.getByLabel('Stop number').fill('101');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Nothing was saved')).toBeVisible();
  await page
    .getByRole('group', { name: 'Recording' })
    .getByLabel('Choose file')
    .setInputFiles({ name: 'notes.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('Notes') });
  await expect(page.getByText('This file is damaged or is not a recording')).toBeVisible();
  await page.getByLabel('Search artworks').fill('night');
  await expect(page.locator('.reference-options button').first()).toBeVisible();
});

defineBackOfficeScene('admin-edit-conflict', async (page) => {
  await page.goto(`${ADMIN_URL}/outlets/gallery-shop`);
  await page.getByLabel('Hours').fill('Daily 9:00 to 17:00');
  // An outdated version stands for a colleague's save, and leaves the sample unchanged.
  await page.locator('[name="version"]').evaluate((input) => input.setAttribute('value', '0'));
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Someone else saved this')).toBeVisible();
});

defineBackOfficeScene('admin-session-ended', async (page) => {
  await page.goto(`${ADMIN_URL}/tours/new`);
  await page.getByLabel('Title').fill('After Dark');
  await endStaffSession(page);
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByRole('dialog', { name: 'You have been signed out' })).toBeVisible();
});

defineBackOfficeScene('admin-server-unreachable', async (page) => {
  await page.goto(`${ADMIN_URL}/tours/new`);
  await page.route(`${ADMIN_URL}/session`, (route) => route.abort());
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByRole('dialog', { name: 'The server is not answering' })).toBeVisible();
});

defineBackOfficeScene('admin-incomplete-draft', async (page) => {
  await page.goto(`${ADMIN_URL}/tours/new`);
  await page.getByLabel('Title').fill('After Dark');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('It still needs:')).toBeVisible();
});
