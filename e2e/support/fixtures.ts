import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import axe from 'axe-core';
import type { MemberClient } from '../../backend/src/client/api-client';
import type { Cart } from '../../backend/src/client/local-server';
import { CloverStandIn } from '../../backend/src/demo/clover-stand-in';
import { ServerProcess } from '../../scripts/support/server-process';
import { signInThroughLink } from '../../scripts/support/sign-in';

export { expect };

// The browser logs every refused or dropped request, which tests cause.
const NETWORK_NOISE = /^Failed to load resource/;

interface Fixtures {
  /** A new business, with API clients for its owner and an employee. */
  cart: Cart;
  /** A browser of its own. An error in its console fails the test. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** A new device, signed in and showing a path below /app/. */
  open: (
    person: MemberClient,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = base.extend<
  Fixtures,
  { clover: CloverStandIn; server: ServerProcess }
>({
  clover: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
    async ({}, use) => {
      const clover = await CloverStandIn.start();
      await use(clover);
      clover.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ clover }, use) => {
      const server = await ServerProcess.start({ CLOVER_BASE_URL: clover.url });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  cart: async ({ server }, use) => use(await server.newCart()),

  newDevice: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) =>
        errors.push(String(error.error().stack)),
      );
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) {
          errors.push(message.text());
        }
      });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  open: async ({ newDevice, server }, use) =>
    use(async (person, path, options) => {
      const page = await newDevice(options);
      await signInThroughLink(
        page,
        await server.signInLink(person.member.email),
      );
      if (path) await page.goto(`${server.url}/app/${path}`);
      return page;
    }),
});

/** Fails on whatever axe-core rates serious or critical on this screen. */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate('window.axe !== undefined')))
    await page.evaluate(axe.source);
  // The only frames are PDF previews, whose sandbox lets no script run.
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({ iframes: false, resultTypes: ['violations'] }).then((found) => found.violations)`,
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${page.url()} ${id}: ${html.slice(0, 300)}`),
    );
  expect.soft(serious).toEqual([]);
}
