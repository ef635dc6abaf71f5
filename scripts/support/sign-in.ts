import type { Page } from '@playwright/test';

/** Opens a sign-in link and waits for Home. */
export async function signInThroughLink(
  page: Page,
  link: string,
): Promise<void> {
  await page.goto(link);
  await page
    .getByText(/^Good (morning|afternoon|evening)/)
    .first()
    .waitFor();
}
