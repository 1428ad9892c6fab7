import type { Page } from '@playwright/test';

/** Waits until the page has painted what it was last asked for. */
export function painted(page: Page): Promise<unknown> {
  return page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
}

/** Opens a link in the running app, as Back and Forward do. That costs far less than a page load. */
export async function followLink(page: Page, link: string): Promise<void> {
  await page.evaluate((link) => {
    history.pushState(null, '', link);
    dispatchEvent(new PopStateEvent('popstate'));
  }, link);
  await painted(page);
}
