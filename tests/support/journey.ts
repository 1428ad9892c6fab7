import { test as base, expect } from '@playwright/test';
import { openSync } from 'fontkit';

import { serve } from './serve';

export { expect };

/** Every journey runs on the production build, and fails on a console error or an outside request. */
export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const site = await serve();
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),
  context: async ({ context }, provide) => {
    const faults = [];
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (event) => faults.push(String(event.error().stack)));
    context.on('request', (request) => {
      if (!/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url())) faults.push(request.url());
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});

/** Screens that are covered stay in the page, so this looks only at what can be seen. */
export const shown = (page, testID) => page.getByTestId(testID).filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Types a parameter's value and commits it. */
export async function typeValue(page, name, text) {
  const field = shown(page, `value-${name}`);
  await field.fill(text);
  await field.press('Enter');
}

/** Waits until a result reads as `label` to a screen reader. */
export function expectSpoken(page, testID, label) {
  return expect(shown(page, testID)).toHaveAttribute('aria-label', label);
}

const fonts = {};

/** Checks that each character on the page is in the bundled face that it is set in. */
export async function expectGlyphs(page) {
  const runs = await page.evaluate(() => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const found = [];
    while (walker.nextNode()) {
      const { parentElement, data } = walker.currentNode;
      if (parentElement.checkVisibility() && data.trim())
        found.push([getComputedStyle(parentElement).fontFamily, data]);
    }
    return found;
  });
  const missing = runs.flatMap(([family, text]) => {
    const file = family.replace('fanlijing-', '').replace('Bold', '-bold');
    fonts[file] ??= openSync(`assets/fonts/${file}.ttf`);
    return [...text]
      .filter((c) => c >= ' ' && !fonts[file].hasGlyphForCodePoint(c.codePointAt(0)))
      .map((c) => `${c} in ${file}`);
  });
  expect([...new Set(missing)]).toEqual([]);
}
