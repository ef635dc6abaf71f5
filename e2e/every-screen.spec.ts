import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { ApiClient } from '../backend/src/client/api-client';
import { ROOT, SERVER_BUNDLE } from '../scripts/support/run';
import { ServerProcess } from '../scripts/support/server-process';
import { signInThroughLink } from '../scripts/support/sign-in';
import { expect, expectAccessible, test } from './support/fixtures';

const SIZES = [
  { width: 360, height: 740 },
  { width: 1280, height: 800 },
];
// axe-core takes most of the time, so each role has it at one width.
const AXE_WIDTH = { Owner: 360, Employee: 1280 };
const FAILED = /^(Something went wrong|Could not load this)$/;
const MISSING = /^(There is nothing for you here|Not found)$/;

/** Where the `:id` under an address comes from, when not the list of that name. */
const LISTS: Record<string, string> = {
  menu: '/menu-items',
  print: '/batches',
  stock: '/inventory',
  team: '/members',
};
const VALUES = {
  ':date': '2026-03-03',
  ':kind': 'inventory',
  ':sheet': 'costing',
  '*': 'nowhere',
};

// Read from the source, so that a new screen is visited without being listed.
const screens = join(ROOT, 'mobile/src/screens');
const PATTERNS = readdirSync(screens, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('area.ts'))
  .map((file) => readFileSync(join(screens, file), 'utf8'))
  .flatMap((source) => [...source.matchAll(/path: '([^']*)'/g)])
  .flatMap(([, path]) =>
    path.endsWith('/:id?') ? [path.slice(0, -5), path.slice(0, -1)] : [path],
  );

let demo: ServerProcess;
// Kept from the start, as the log of requests soon scrolls the links away.
let greeting: string;

test.beforeAll(async () => {
  demo = await ServerProcess.start({}, [SERVER_BUNDLE, 'demo']);
  await expect.poll(() => demo.output).toMatch(/^Employee .*\n/m);
  greeting = demo.output;
});
test.afterAll(() => demo.stop());

/** Null when the record is in a list that this person may not read. */
async function addressOf(pattern: string, person: ApiClient) {
  const path = pattern.replace(/:\w+|\*/, (name) => VALUES[name] ?? name);
  if (path.includes(':faultId')) {
    const [{ id }] = (await person.get('/home')).equipment.down;
    const { faults } = await person.get(`/equipment/${id}`);
    return path.replace(':equipmentId', id).replace(':faultId', faults[0].id);
  }
  if (!path.includes(':id')) return path;
  const [area] = path.split('/');
  const reply = await person.send('GET', LISTS[area] ?? `/${area}`);
  if (reply.status === 403) return null;
  return path.replace(':id', (await reply.json()).items[0].id);
}

/** Text and controls that stick out sideways, other than in a strip that scrolls. */
const findOverflow = (page: Page) =>
  page.locator('[dir], [role], input, select').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        if (width === 0 || element.closest('[aria-hidden=true]')) return false;
        for (let up = element.parentElement; up; up = up.parentElement) {
          const { overflowX, textOverflow } = getComputedStyle(up);
          if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
          const frame = up.getBoundingClientRect();
          if (
            overflowX === 'hidden' &&
            (left < frame.left - 1 || right > frame.right + 1)
          )
            return true;
        }
        return false;
      })
      .map((element) => element.textContent || element.outerHTML),
  );

async function settle(page: Page, { width }: { width: number }) {
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(width < 1000 ? 0 : 1);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
}

for (const role of ['Owner', 'Employee']) {
  test(`every screen is sound for an ${role.toLowerCase()}`, async ({
    newDevice,
  }) => {
    test.setTimeout(400_000);
    expect(PATTERNS.length).toBeGreaterThan(50);
    const [, link] = RegExp(`^${role} .*: (\\S+)`, 'm').exec(greeting)!;
    const page = await newDevice({ baseURL: `${demo.url}/app/` });
    const home = page.waitForRequest('**/home');
    await signInThroughLink(page, link);
    const token = (await home).headers().authorization.replace('Bearer ', '');
    const person = new ApiClient(demo.url, token);

    for (const pattern of PATTERNS) {
      const address = await addressOf(pattern, person);
      if (address === null) continue;
      await page.goto(`./${address}`);
      await settle(page, page.viewportSize()!);

      if (pattern !== '*' && (await page.getByText(MISSING).count()) > 0) {
        expect.soft(role, `${pattern} is missing`).toBe('Employee');
        continue;
      }
      for (const size of SIZES) {
        await page.setViewportSize(size);
        await settle(page, size);
        const where = `${pattern} at ${size.width} px`;
        expect.soft(await page.getByText(FAILED).count(), where).toBe(0);
        await expect.poll(() => findOverflow(page), where).toEqual([]);
        if (size.width === AXE_WIDTH[role]) await expectAccessible(page);
      }
    }
  });
}
