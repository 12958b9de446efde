import { test as base, expect, type Page } from '@playwright/test';
import { listHomeRoles } from '@/lib/navigation';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { startTestServer, type TestServer } from '@/test/support/test-server';

const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1280, height: 800 };

// Chromium itself logs every refused or failed request, which the tests provoke on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

interface Fixtures {
  /** Passed to `startTestServer`. Set it with `test.use`. */
  serverOptions: object;
  server: TestServer;
  spa: StaffedBranch;
  /** Opens the production web build on a device of its own, signed in as `user` unless that is null. */
  openApp(user: object | null, options?: { path?: string; [contextOption: string]: unknown }): Promise<Page>;
}

async function buildStorageState(server: TestServer, user) {
  const { roles } = await user.call('getProfile');
  const state = { session: { token: user.token, userId: user.id }, activeRole: listHomeRoles(roles)[0] };
  const localStorage = [{ name: 'senlam.session', value: JSON.stringify({ state, version: 0 }) }];
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}

/** Each test has its own server and database, and fails on a console error or a request to an outside host. */
export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer({ webAppDirectory: 'dist/web', ...serverOptions });
    await provide(server);
    await server.stop();
  },

  spa: async ({ server }, provide) => provide(await createStaffedBranch(server)),

  async openApp({ browser, server }, provide) {
    const contexts = [];
    const problems = [];

    await provide(async (user, { path = '', ...contextOptions } = {}) => {
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        reducedMotion: 'reduce',
        locale: 'en-US',
        // Far from Vietnam, so that a screen which uses the device's zone shows the wrong day.
        timezoneId: 'America/Los_Angeles',
        storageState: user ? await buildStorageState(server, user) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => problems.push(webError.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          problems.push(message.text());
      });
      context.on('request', (request) => {
        if (!['127.0.0.1', ''].includes(new URL(request.url()).hostname))
          problems.push(`Outside request: ${request.url()}`);
      });
      await context.clock.setSystemTime(server.getTime());

      const page = await context.newPage();
      await page.goto(`${server.url}/app/${path}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

export { expect };
