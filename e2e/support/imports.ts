import type { Page } from '@playwright/test';

import { ADMIN_URL } from './back-office';

export async function uploadImportFile(
  staffPage: Page,
  importerName: 'artworks' | 'members',
  lines: string[],
  encoding: BufferEncoding = 'utf8',
): Promise<void> {
  await staffPage.goto(`${ADMIN_URL}/imports`);
  await staffPage.getByLabel(`File of ${importerName}`).setInputFiles({
    name: `${importerName}-export.csv`,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n'), encoding),
  });
  await staffPage.getByRole('button', { name: `Upload ${importerName}` }).click();
}

export async function openImportPreview(staffPage: Page): Promise<void> {
  await staffPage.getByRole('button', { name: 'Preview the import' }).click();
  await staffPage.getByRole('region', { name: 'Summary' }).waitFor();
}
