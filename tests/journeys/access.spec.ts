import AxeBuilder from '@axe-core/playwright';

import { openWith } from '@/tests/support/browser-storage';
import { followLink, painted } from '@/tests/support/follow-link';
import { button, expect, shown, test } from '@/tests/support/journey';
import { experiments } from '@/tests/support/records';

test.use({ reducedMotion: 'reduce' });

/** Every route: a link, how many figures it shows, and the controls to press on arrival. */
const TOURS = {
  'the modules': [
    ['/pathological', 2],
    ['/integral', 1],
    ['/integral?fn=expr&expr=sin(x', 0],
    ['/measure', 2],
    ['/convergence', 2],
    ['/fractal', 2],
    ['/fractal', 2, 'save'],
  ],
  'the Workbench and Banach–Tarski': [
    ...['diffquot', 'darboux', 'volume'].map((tool) => [`/workbench?tool=${tool}`, 1]),
    ...[0, 1, 2, 3, 4, 5, 6, 7].map((step) => [`/banach?step=${step}`, 1]),
  ],
  'the other screens': [
    ['/', 0],
    ['/atlas?has=continuous&lacks=bounded', 0],
    ['/atlas?q=cantor', 0],
    ['/atlas/cantor-function', 1],
    ['/saved', 0],
    ['/practice', 0],
    ['/practice', 0, 'deck-mixed', 'answer-false'],
    ['/about', 0],
    ['/nowhere', 0],
    ['/settings', 0],
    ['/settings', 0, 'delete-all'],
  ],
};

/** A theme changes only colours, so the second one is held to the rules about colour alone. */
async function seriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await painted(page);
  // The legacy mode stays in the page; the other opens a second one, which only frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  if (colorScheme === 'dark') axe.withRules(['color-contrast', 'link-in-text-block']);
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const [name, stops] of Object.entries(TOURS)) {
  test(`${name} pass axe in both themes, and each figure has a summary`, async ({ page }) => {
    test.slow();
    await openWith(page, '/saved', { experiments: experiments(2, { note: '笔记' }) });
    await shown(page, 'saved-count').waitFor();
    for (const [link, least, ...presses] of stops) {
      await followLink(page, link);
      for (const testID of presses) await shown(page, testID).click();
      await expect(page.getByRole('heading').first()).toBeVisible();

      const figures = shown(page, /^(.+-)?plot$|^schematic-/);
      await expect.poll(() => figures.count(), link).toBeGreaterThanOrEqual(least);
      for (const figure of await figures.all())
        expect.soft(await figure.ariaSnapshot(), link).toMatch(/img ".*\p{Script=Han}{2}/u);

      for (const scheme of ['dark', 'light'])
        expect.soft(await seriousViolations(page, scheme), `${link}, ${scheme}`).toEqual([]);
    }
  });
}

test('a sheet that holds only a long text can be scrolled by keyboard', async ({ page }) => {
  await openWith(page, '/saved', { experiments: experiments(1, { note: '笔记'.repeat(1000) }) });
  await button(page, '更多操作：实验 1').press('Enter');
  await expect(button(page, '关闭')).toBeFocused();
  expect(await seriousViolations(page, 'light')).toEqual([]);
  await page.keyboard.press('Tab');
  await page.keyboard.press('End');
  await expect(page.getByText(/^创建于/)).toBeInViewport();
});

test('with reduced motion a page turns, and a sheet opens, in one jump', async ({ page }) => {
  await page.goto('/banach');
  await shown(page, 'shift').waitFor();
  const motions = await page.evaluateHandle(() => {
    const seen = [];
    addEventListener('animationstart', ({ animationName }) => seen.push(animationName));
    new MutationObserver(() => {
      for (const slide of document.querySelectorAll('[data-testid=page]')) {
        const { x } = slide.getBoundingClientRect();
        if (x % innerWidth !== 0) seen.push(`a page at ${x}`);
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return seen;
  });
  for (const testID of ['next', 'letter-a', 'contents']) await shown(page, testID).click();
  await button(page, '关闭').click();
  expect(await motions.jsonValue()).toEqual([]);
});
