import type { Role } from '@/contract/access';
import { routes } from '@/contract/routes';
import type { Language } from '@/contract/schemas';
import type { Browser, Locator, Page, Request } from '@playwright/test';
import { TEST_LOGINS } from '@/dev/sample/people';
import type { SampleServer } from './sample-server';
import type { Login } from './screen-visits';

const ACTION_TIMEOUT_MS = 20_000;
const STABLE_INTERVAL_MS = 120;

const HOME_ROLES: Record<keyof typeof TEST_LOGINS, Role> = {
  customer: 'customer',
  therapist: 'employee',
  receptionist: 'employee',
  partner: 'partner',
  investor: 'investor',
  admin: 'admin',
};

/** A session and a filled cart, as the app's stores persist them. */
export async function buildLocalStorage(
  server: SampleServer,
  login: Login,
  language: Language,
): Promise<{ name: string; value: string }[]> {
  if (login === 'anonymous') return [];
  const session = await server.signIn(TEST_LOGINS[login].phone, language);
  const states = {
    'senlam.session': { session, activeRole: HOME_ROLES[login] },
    'senlam.account.cart': { lines: [{ productId: server.ids.product, qty: 2 }] },
  };
  return Object.entries(states).map(([name, state]) => ({
    name,
    value: JSON.stringify({ state, version: 0 }),
  }));
}

/** One running copy of the app, which moves between screens without reloading. */
export class AppPage {
  readonly consoleErrors: string[] = [];
  private readonly pendingRequests = new Set<Request>();

  constructor(readonly page: Page) {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(`${message.text()} ${message.location().url}`);
    });
    page.on('request', (request) => {
      if (new URL(request.url()).pathname !== routes.waitForChanges.path) this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** The segmented tabs of the screen, without those of the tab bar or the rail. */
  findSectionTabs(): Locator {
    return this.page.getByRole('tab').and(this.page.locator(':not(nav *)'));
  }

  async openPath(path: string): Promise<void> {
    await this.page.evaluate((url) => {
      history.replaceState(history.state, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${path}`);
  }

  /** Waits until no request is pending and the DOM has stopped changing. */
  async waitUntilStable(): Promise<void> {
    const deadline = Date.now() + ACTION_TIMEOUT_MS;
    let previousHtml = '';
    while (Date.now() < deadline) {
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
      const html = await this.page.evaluate(() => document.body.innerHTML);
      if (html === previousHtml && this.pendingRequests.size === 0) return;
      previousHtml = this.pendingRequests.size === 0 ? html : '';
      await this.page.waitForTimeout(STABLE_INTERVAL_MS);
    }
    throw new Error(`the page was still changing after ${ACTION_TIMEOUT_MS} ms`);
  }
}

export async function openAppPage(
  browser: Browser,
  server: SampleServer,
  login: Login,
  language: Language,
): Promise<AppPage> {
  const localStorage = await buildLocalStorage(server, login, language);
  const page = await browser.newPage({
    locale: language,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
  });
  const appPage = new AppPage(page);
  await page.clock.setSystemTime(server.now);
  await page.goto(`${server.url}/app/`);
  await page.getByRole('heading').first().waitFor();
  return appPage;
}
