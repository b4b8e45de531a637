import { spawnSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { API_PORT } from '../support/addresses';

test('`npm run dev` without MySQL stops, and says what to start or set', () => {
  const { status, stdout } = spawnSync('npm', ['run', 'dev'], {
    encoding: 'utf8',
    timeout: 100_000,
    env: {
      ...process.env,
      DATABASE_URL: 'mysql+pymysql://root@localhost/sotto?unix_socket=output/absent.sock',
      METRO_PORT: String(API_PORT + 3),
      PREVIEW_PORT: String(API_PORT + 4),
    },
  });

  expect(stdout).toContain('start MySQL there, or set DATABASE_URL');
  expect(status).toBe(1);
});
