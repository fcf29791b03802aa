import { test as base, expect, type Locator, type Page } from '@playwright/test';
import Sqlite from 'better-sqlite3';

import { ENTITLEMENT, SETTINGS, saveOnly } from '@/services/database/tables';
import type { Learner } from '@/services/study/planner';

import { openNodeDatabases } from '../../scripts/simulation/nodeDatabases';
import { App } from '../../tests/support/appDriver';
import { at } from '../../tests/support/records';
import { logClips } from './clipLog';
import { button } from './player';
import { readProgressFile, writeProgressFile } from './progressFile';
import { serve, type Site } from './server';

export const TODAY = '2027-03-10';
export const NOW = at(`${TODAY} 09:00`);
export const PREMIUM_UNTIL = at('2027-04-01 12:00');

type Row = Record<string, unknown>;

class Phone {
  constructor(
    private page: Page,
    private site: Site,
  ) {}

  async open(): Promise<void> {
    await this.page.goto(this.site.url);
  }

  /** Opens the app on these bytes as its progress database. */
  async openFile(bytes: Buffer): Promise<void> {
    await this.open();
    await this.page.getByRole('heading').first().waitFor();
    await writeProgressFile(this.page, this.site, bytes);
    await this.open();
  }

  /** Opens Home for a learner whose earlier study is played through the real services under Node. */
  async openWith(learner: Partial<Learner> = {}, earlier?: (app: App) => Promise<unknown>): Promise<void> {
    const databases = await openNodeDatabases();
    const app = new App(databases, { level: 'B1', dailyCount: 5, premium: false, ...learner });
    const { level, dailyCount, premium } = app.learner;
    await databases.progress(async (sql) => {
      await saveOnly(sql, SETTINGS, { level, dailyCount, reminderTime: null, onboardingDone: true });
      if (premium)
        await saveOnly(sql, ENTITLEMENT, { premium, expiresAt: PREMIUM_UNTIL, lastCheckedAt: NOW });
    });
    await earlier?.(app);
    await this.openFile(databases.raw.serialize());
    databases.raw.close();
    await this.page.getByTestId('plan-card').waitFor();
  }

  /** Closes the app. */
  file(): Promise<Buffer> {
    return readProgressFile(this.page, this.site);
  }

  /** Closes the app and asks its database. */
  async stored(query: string): Promise<Row[]> {
    return new Sqlite(await this.file()).prepare<[], Row>(query).all();
  }

  async setVisible(visible: boolean): Promise<void> {
    await this.page.evaluate(
      (state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      visible ? 'visible' : 'hidden',
    );
  }

  /** Leaves the app in the background until that time. */
  async returnAt(time: string): Promise<void> {
    await this.setVisible(false);
    await this.page.clock.setSystemTime(at(time));
    await this.setVisible(true);
  }

  async setStore(mode: string): Promise<void> {
    await this.page.evaluate((value) => localStorage.setItem('testStoreMode', value), mode);
  }

  async tab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await button(this.page, name).click();
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async expectFigures(figures: Record<string, string | number>): Promise<void> {
    for (const [name, value] of Object.entries(figures)) {
      await expect(this.page.getByRole('group', { name: `${name}: ${value}`, exact: true })).toBeVisible();
    }
  }
}

/** In every test, a request that leaves the app's own files is blocked and fails it, as does an uncaught error. */
export const test = base.extend<{ phone: Phone }, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures needed from this pattern
    async ({}, provide) => {
      const site = await serve('.cache/e2e/web');
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  phone: async ({ page, context, site }, provide) => {
    const faults: string[] = [];
    await context.route(
      (url) => url.origin !== site.url,
      (route) => {
        faults.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', (socket) => faults.push(`Socket: ${socket.url()}`));
    page.on('pageerror', (error) => faults.push(`Uncaught: ${error.message}`));
    await page.clock.install({ time: NOW });
    await logClips(page);
    await provide(new Phone(page, site));
    expect(faults).toEqual([]);
  },
});

export { at, expect };
