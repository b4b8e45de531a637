import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import { API_PORT, API_URL } from './addresses';
import type { SimulatorState } from '../../dev/preview/stand-ins/simulator';

type Role = Parameters<Page['getByRole']>[0];

/** The browser preview, driven as a visitor drives a phone. */
export class Phone {
  constructor(readonly page: Page) {}

  async openApp(path = '/'): Promise<void> {
    await this.page.route('**/generated/config.json', (route) =>
      route.fulfill({ json: { apiPort: API_PORT } }),
    );
    await this.page.goto(path);
  }

  /** Finds a control on the visible screen by its accessible name. */
  findControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.findControl(name, role).click();
  }

  /** Does what the preview's panel does. The app must have been opened. */
  async simulate(changes: Partial<SimulatorState>): Promise<void> {
    await this.page.evaluate((newValues) => {
      const state = JSON.parse(localStorage.getItem('preview-simulator') ?? '{}');
      localStorage.setItem('preview-simulator', JSON.stringify({ ...state, ...newValues }));
      dispatchEvent(new StorageEvent('storage'));
    }, changes);
  }

  /** Also blocks pictures, which the simulator's airplane mode alone lets through. */
  async cutConnection(): Promise<void> {
    await this.simulate({ isOffline: true });
    await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  }

  async getMediaPositionSec(tagName: 'audio' | 'video' = 'audio'): Promise<number> {
    return this.page.locator(tagName).evaluate((element: HTMLMediaElement) => element.currentTime);
  }

  async expectPositionToAdvance(tagName: 'audio' | 'video' = 'audio'): Promise<void> {
    const startSec = await this.getMediaPositionSec(tagName);
    await expect.poll(() => this.getMediaPositionSec(tagName)).toBeGreaterThan(startSec + 0.3);
  }
}

export const test = baseTest.extend<{ phone: Phone }>({
  async phone({ page }, runTest) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new Phone(page));
    expect(pageErrors).toEqual([]);
  },
});
