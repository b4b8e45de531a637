import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { SMTP_PORT } from './e2e/support/mailbox';

// With this set, tests use servers that are already running on the same ports.
const reuseExistingServer = Boolean(process.env.E2E_REUSE_SERVERS);

export default defineConfig({
  outputDir: 'output/playwright',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: ['--autoplay-policy=no-user-gesture-required', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'accessibility', testDir: 'e2e/scenes' },
    { name: 'screenshots', testDir: 'e2e/scenes', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    { command: 'tsx e2e/support/smtp-server.ts', port: SMTP_PORT, reuseExistingServer },
    {
      command: `npm run dev:server -- --reset --database-name sotto_e2e_${API_PORT} --host 127.0.0.1 --port ${API_PORT}`,
      env: {
        MEDIA_DIRECTORY: 'output/e2e-media',
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: String(SMTP_PORT),
        SMTP_SECURITY: 'none',
      },
      url: `${API_URL}/health`,
      timeout: 300_000,
      reuseExistingServer,
    },
    {
      command: `sirv dev/preview/dist --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      reuseExistingServer,
    },
  ],
});
