import { test as baseTest, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { getBackendUrl } from '../../apps/server/test/backend/backendClient';

type PhoneOptions = {
  player?: { id: string; displayName: string | null; token: string };
  path?: string;
  /** Runs before the app loads, for example to intercept requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
};

type Fixtures = {
  /** Opens a page with storage of its own. An uncaught error in it fails the test. */
  openPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Opens the browser preview of the phone app. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  async openPage({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provideFixture(async (options) => {
      const context = await browser.newContext({
        locale: 'en-GB',
        timezoneId: 'Europe/Berlin',
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  async openPhone({ openPage }, provideFixture) {
    await provideFixture(async ({ player, path = '/', beforeLoad } = {}) => {
      const page = await openPage({ viewport: { width: 390, height: 844 } });
      const session = player && {
        userId: player.id,
        displayName: player.displayName,
        token: player.token,
        renewedAtMs: Date.now(),
      };
      await page.addInitScript(
        ({ apiUrl, storedSession }) => {
          window.previewApiUrl = apiUrl;
          const isFirstLoad = localStorage.length === 0;
          if (storedSession && isFirstLoad)
            localStorage.setItem('secure.session', JSON.stringify({ version: 1, data: storedSession }));
        },
        { apiUrl: getBackendUrl(), storedSession: session },
      );
      await beforeLoad?.(page);
      await page.goto(`${process.env.TEST_PREVIEW_URL}${path}`);
      return page;
    });
  },
});

export { expect };
