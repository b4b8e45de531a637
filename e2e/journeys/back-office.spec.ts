import { randomInt, randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Catalog } from '@/types/catalog';

import { API_URL } from '../support/addresses';
import { ADMIN_URL, endStaffSession, submitStaffLogin, test } from '../support/back-office';

const SAMPLE_DIRECTORY = 'dev/sample-museum';

async function uploadFile(page: Page, fieldName: string, samplePath: string): Promise<void> {
  const field = page.getByRole('group', { name: fieldName, exact: true });
  await field.getByLabel('Choose file').setInputFiles(`${SAMPLE_DIRECTORY}/${samplePath}`);
  await expect(field.getByText('Uploaded.')).toBeVisible({ timeout: 60_000 });
}

async function pressButton(page: Page, name: string, expectedMessage: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText(expectedMessage, { exact: true })).toBeVisible();
}

async function publishStop(
  page: Page,
  title: string,
  recordingPath: string,
  x: number,
): Promise<void> {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Stop number').fill(String(randomInt(10_000, 90_000)));
  await uploadFile(page, 'Recording', recordingPath);
  await page.getByLabel('Transcript').fill(`The words of ${title}.`);
  await page.getByRole('combobox', { name: 'Floor' }).selectOption('3');
  const plan = page.getByAltText('Floor plan');
  await plan.evaluate((image: HTMLImageElement) => image.decode());
  const { width, height } = (await plan.boundingBox())!;
  await page.locator('.floor-plan').click({ position: { x: width * x, y: height / 2 } });
  await pressButton(page, 'Publish', 'Published.');
}

test('staff build and publish a tour from uploaded files, and the app plays it', async ({
  staffPage,
  phone,
}) => {
  test.slow();
  const title = `Twilight ${randomUUID().slice(0, 8)}`;
  await staffPage.goto(`${ADMIN_URL}/tours/new`);
  await staffPage.getByLabel('Title').fill(title);
  await uploadFile(staffPage, 'Cover picture', 'images/museum-at-dusk.webp');
  await pressButton(
    staffPage,
    'Publish',
    'Saved as a draft. To be published, it needs a published stop.',
  );

  await staffPage.getByRole('link', { name: 'Add stop' }).click();
  await publishStop(staffPage, 'The last lamp', 'audio/101.m4a', 0.25);
  await staffPage.getByRole('link', { name: 'Add another stop' }).click();
  await publishStop(staffPage, 'The first star', 'audio/102.m4a', 0.75);

  await staffPage.getByRole('link', { name: title }).click();
  await staffPage.getByRole('button', { name: 'Move up: The first star' }).click();
  await pressButton(staffPage, 'Publish', 'Published.');

  const catalog: Catalog = await (await fetch(`${API_URL}/sync`)).json();
  const tour = catalog.tours.find((item) => item.title === title)!;
  const pins = tour.stopIds.map((stopId) => {
    const { pinId } = catalog.stops.find(({ id }) => id === stopId)!;
    return catalog.mapPins.find(({ id }) => id === pinId);
  });
  expect(pins).toMatchObject([
    { name: 'The first star', level: 3, x: expect.closeTo(0.75), y: expect.closeTo(0.5) },
    { name: 'The last lamp', level: 3, x: expect.closeTo(0.25), y: expect.closeTo(0.5) },
  ]);

  await phone.page.bringToFront();
  await phone.openApp(`/tour/${tour.id}`);
  await phone.press('Start tour');
  await expect(phone.findText(/^Stop 1 of 2$/)).toBeVisible();
  await phone.expectPositionToAdvance();
});

test('staff drag a stop to another position', async ({ staffPage }) => {
  await staffPage.goto(`${ADMIN_URL}/tours/night-gardens-tour`);
  const stops = staffPage.locator('.stop-order li');

  await stops.nth(1).dragTo(stops.first(), { targetPosition: { x: 10, y: 5 } });

  await expect(stops.first()).toContainText('Stop 402');
  await expect(staffPage.getByText('is now 1 of 5')).toBeVisible();
});

test('a chosen record and an upload survive a refused form', async ({ staffPage }) => {
  await staffPage.goto(`${ADMIN_URL}/artworks/new`);
  await staffPage.getByLabel('Search exhibitions').fill('harbour stories');
  await staffPage.getByRole('button', { name: /^Harbour Stories/ }).click();
  await uploadFile(staffPage, 'Picture', 'images/paper-birds.webp');

  await pressButton(
    staffPage,
    'Save draft',
    'Nothing was saved. Correct the marked fields, then save again.',
  );

  await expect(staffPage.getByRole('group', { name: 'Exhibition' })).toContainText(
    'Harbour Stories',
  );
  await expect(staffPage.getByAltText('Preview')).toBeVisible();
});

test('an added special day survives a refused form', async ({ staffPage }) => {
  await staffPage.goto(`${ADMIN_URL}/museum`);
  await staffPage.getByRole('button', { name: 'Add a day' }).click();
  const addedDay = staffPage.getByRole('group', { name: 'Special day' }).last();
  // Without a date the form is refused, so the sample's hours stay as they are.
  await addedDay.getByLabel('Occasion').fill('Regatta');

  await pressButton(staffPage, 'Save', 'Enter the date.');

  await expect(addedDay.getByLabel('Occasion')).toHaveValue('Regatta');
});

test('text typed before the session ended is saved after signing in again', async ({
  staffPage,
}) => {
  const text = 'A long account of the work. '.repeat(200).trim();
  await staffPage.goto(`${ADMIN_URL}/artworks/new`);
  await staffPage.getByLabel('Title').fill(`Draft ${randomUUID().slice(0, 8)}`);
  await staffPage.getByLabel('Text').fill(text);
  await endStaffSession(staffPage);

  await pressButton(staffPage, 'Save draft', 'You have been signed out');
  const newTab = staffPage.context().waitForEvent('page');
  await staffPage.getByRole('link', { name: 'Sign in again' }).click();
  const signInPage = await newTab;
  await submitStaffLogin(signInPage);
  await expect(signInPage.getByText('Close this tab.')).toBeVisible();
  await signInPage.close();
  await staffPage.getByRole('button', { name: 'Back to my work' }).click();
  await pressButton(staffPage, 'Save draft', 'Saved.');

  await staffPage.reload();
  await expect(staffPage.getByLabel('Text')).toHaveValue(text);
});

test('saving without a connection keeps the form', async ({ staffPage }) => {
  await staffPage.goto(`${ADMIN_URL}/artworks/new`);
  await staffPage.getByLabel('Title').fill('Swell');
  await staffPage.context().setOffline(true);

  await pressButton(staffPage, 'Save draft', 'The server is not answering');

  await expect(staffPage.getByLabel('Title')).toHaveValue('Swell');
});

test('a double click on Save creates one record', async ({ staffPage }) => {
  const title = `Draft ${randomUUID().slice(0, 8)}`;
  await staffPage.goto(`${ADMIN_URL}/artworks/new`);
  await staffPage.getByLabel('Title').fill(title);

  await staffPage.getByRole('button', { name: 'Save draft' }).dblclick();
  await expect(staffPage.getByRole('heading', { name: title })).toBeVisible();

  await staffPage.goto(`${ADMIN_URL}/artworks?q=${title}`);
  await expect(staffPage.getByRole('link', { name: title })).toHaveCount(1);
});

test('a half-typed date stops the save', async ({ staffPage }) => {
  await staffPage.goto(`${ADMIN_URL}/exhibitions/new`);
  await staffPage.getByLabel('Last day').pressSequentially('11');

  await staffPage.getByRole('button', { name: 'Save draft' }).click();

  await expect(staffPage.getByLabel('Last day')).toBeFocused();
});
