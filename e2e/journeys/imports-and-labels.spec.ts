import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { ADMIN_URL, test } from '../support/back-office';
import { scanCode } from '../support/collection';
import { openImportPreview, uploadImportFile } from '../support/imports';

/** Renders the PDF and reads its QR codes from the pixels, with the server tests' decoder. */
function decodeQrCodes(pdfPath: string): string[] {
  const output = execFileSync('.venv/bin/python', ['-m', 'tests.labels.printed_pages'], {
    cwd: 'server',
    input: readFileSync(pdfPath),
    encoding: 'utf8',
  });
  return output.trim().split('\n');
}

test('the QR code on the printed label of an imported artwork opens it in the app', async ({
  staffPage,
  phone,
}) => {
  const reference = randomUUID().slice(0, 8);
  const title = `Łódź Étude ${reference}`;
  await uploadImportFile(staffPage, 'artworks', [
    'Ref;Title;Maker',
    `${reference};${title};Ana Ruiz`,
  ]);
  await staffPage.getByLabel('Accession number').selectOption('A · Ref');
  await staffPage.getByLabel('Publish every artwork in the file').check();
  await openImportPreview(staffPage);
  await staffPage.getByRole('button', { name: 'Import 1 row' }).click();
  await expect(staffPage.getByText('1 added, 0 changed, 0 unchanged.')).toBeVisible();

  await staffPage.goto(`${ADMIN_URL}/labels?filter=artwork&q=${reference}`);
  const download = staffPage.waitForEvent('download');
  await staffPage.getByRole('link', { name: `PDF of ${title}` }).click();
  const payloads = decodeQrCodes(await (await download).path());
  expect(payloads).toHaveLength(1);

  await phone.page.bringToFront();
  await phone.openApp('/');
  await phone.simulate({ cameraPermission: 'granted' });
  await phone.press('Scan', 'tab');
  await scanCode(phone, payloads[0]!);

  await expect(phone.findControl(title, 'heading')).toBeVisible();
});
