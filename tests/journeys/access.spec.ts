import AxeBuilder from '@axe-core/playwright';

import { openWith, storedExperiments } from '@/tests/support/browser-storage';
import { followLink, painted } from '@/tests/support/follow-link';
import { expect, test } from '@/tests/support/journey';
import { experiments } from '@/tests/support/records';

test.use({ reducedMotion: 'reduce' });

const shown = (page, testID) => page.getByTestId(testID).filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });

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

/** Presses Tab until `target` has the focus, and then presses `key`. */
async function reach(target, key = 'Enter') {
  const { keyboard } = target.page();
  const element = await target.elementHandle();
  const focused = () => element.evaluate((node) => node === document.activeElement);
  for (let tabs = 0; tabs < 80 && !(await focused()); tabs++) await keyboard.press('Tab');
  await expect(target).toBeFocused();
  await keyboard.press(key);
}

test('an experiment is made, saved, renamed and deleted by keyboard alone', async ({ page }) => {
  await page.goto('/');
  await reach(shown(page, 'module-measure'));
  await reach(page.getByRole('button', { name: /^增大/ }).first(), 'Space');
  await expect(shown(page, 'count')).toHaveAccessibleName(/，64，精确$/);

  await reach(shown(page, 'save'));
  await reach(shown(page, 'save-title'), 'ControlOrMeta+a');
  await page.keyboard.type('dust\n');
  await expect(shown(page, 'save')).toBeFocused();
  expect(await storedExperiments(page)).toMatchObject([{ title: 'dust', params: { level: 6 } }]);

  await reach(button(page, '返回'));
  await reach(shown(page, 'open-saved'));
  await reach(button(page, '更多操作：dust'));
  await reach(button(page, '重命名'));
  await reach(shown(page, 'rename-title'), 'ControlOrMeta+a');
  await page.keyboard.type('sand\n');

  await reach(button(page, '更多操作：sand'));
  await reach(button(page, '删除'));
  await reach(shown(page, 'delete-confirm'));
  await expect(page.getByText('还没有保存的实验')).toBeVisible();
  expect(await storedExperiments(page)).toEqual([]);
});
