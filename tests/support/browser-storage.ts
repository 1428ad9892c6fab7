import type { Page } from '@playwright/test';

/** Opens a route in a browser whose storage holds `initial`: strings as they are, the rest as JSON. */
export async function openWith(page: Page, route: string, initial: object): Promise<void> {
  const entries = Object.entries(initial).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  await page.addInitScript((entries) => {
    if (sessionStorage.seeded) return;
    sessionStorage.seeded = true;
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, entries);
  await page.goto(route);
}

export function storedTexts(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

export async function storedExperiments(page: Page) {
  return JSON.parse((await storedTexts(page)).experiments ?? '[]');
}
