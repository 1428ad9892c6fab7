// Each job, done by keyboard alone.
import { openWith, storedExperiments, storedTexts } from '@/tests/support/browser-storage';
import { painted } from '@/tests/support/follow-link';
import { button, expect, shown, test } from '@/tests/support/journey';
import { experiments } from '@/tests/support/records';

test.use({ reducedMotion: 'reduce' });

const radio = (page, name) => page.getByRole('radio', { name });
const focused = (page) => page.locator(':focus');

/** Runs in the page. A field shows its focus by its caret and its border. */
function showsFocus(node) {
  const { outlineStyle, outlineWidth } = getComputedStyle(node);
  return node.matches('input, textarea') || (outlineStyle !== 'none' && outlineWidth !== '0px');
}

/** Presses Tab until `target` has the focus and shows it, and then presses `key`. */
async function reach(target, key = 'Enter') {
  const { keyboard } = target.page();
  const element = await target.elementHandle();
  const arrived = () => element.evaluate((node) => node === document.activeElement);
  for (let tabs = 0; tabs < 80 && !(await arrived()); tabs++) await keyboard.press('Tab');
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
  expect(await element.evaluate(showsFocus)).toBe(true);
  await keyboard.press(key);
}

test('an experiment is made, saved, renamed and deleted', async ({ page }) => {
  await page.goto('/');
  await reach(shown(page, 'module-measure'));
  await reach(page.getByRole('button', { name: /^增大/ }).first(), 'Space');
  await expect(shown(page, 'count')).toHaveAccessibleName(/，64，精确$/);

  await reach(shown(page, 'save'));
  await reach(shown(page, 'save-title'), 'ControlOrMeta+a');
  await page.keyboard.type(' \n');
  await expect(shown(page, 'save-error')).toHaveText('请填写标题。');
  await painted(page);
  await expect(shown(page, 'save-title')).toBeFocused();
  await page.keyboard.type('dust\n');
  await expect(shown(page, 'save')).toBeFocused();
  expect(await storedExperiments(page)).toMatchObject([{ title: 'dust', params: { level: 6 } }]);

  await reach(button(page, '返回'));
  await expect(shown(page, 'module-measure')).toBeFocused();
  await reach(shown(page, 'open-saved'));
  await reach(button(page, '更多操作：dust'));
  await reach(button(page, '重命名'));
  await expect(shown(page, 'rename-title')).toBeFocused();
  await page.keyboard.type('sand\n');
  await expect(button(page, '更多操作：sand')).toBeFocused();

  await reach(button(page, '更多操作：sand'));
  await reach(button(page, '删除'));
  await reach(shown(page, 'delete-confirm'));
  await expect(button(page, '回到首页')).toBeFocused();
  expect(await storedExperiments(page)).toEqual([]);
});

test('Saved is searched and filtered, and a row that leaves hands the focus on', async ({
  page,
}) => {
  const list = experiments(4);
  list[0].module = 'fractal';
  await openWith(page, '/saved', { experiments: list });
  const rows = shown(page, 'saved-item');
  await reach(shown(page, 'saved-search'), '3');
  await expect(rows).toContainText(['实验 3']);
  await reach(button(page, '清除搜索'));
  await expect(shown(page, 'saved-search')).toBeFocused();
  await reach(radio(page, '病态函数'), 'Space');
  await expect(rows).toHaveCount(3);

  await reach(button(page, '更多操作：实验 2'));
  await reach(button(page, '重命名'));
  await page.keyboard.type('top\n');
  await expect(rows).toContainText(['top', '实验 4', '实验 3']);
  await expect(rows.last()).toBeFocused();

  for (const [gone, heir] of [
    ['实验 4', '实验 3'],
    ['实验 3', 'top'],
  ]) {
    await reach(button(page, `更多操作：${gone}`));
    await reach(button(page, '删除'));
    await expect(button(page, '取消')).toBeFocused();
    await reach(shown(page, 'delete-confirm'));
    await expect(rows.filter({ hasText: heir })).toBeFocused();
  }
});

test('each Banach–Tarski page is handled, and a turn lands on the new title', async ({ page }) => {
  await page.goto('/banach');
  const title = focused(page).getByTestId('step-title');
  const jobs = [
    ['shift', /absorbed=true/],
    ['letter-a', /word=abaABBa/],
    ['move-a', /shift=a/],
    ['letter-a', /turns=abAb/],
    ['start-pole', /pole=true/],
    ['move-b', /rotate=b/],
    ['shift', /filled=true/],
  ];
  for (const [testID, link] of jobs) {
    await reach(shown(page, testID));
    await expect(page).toHaveURL(link);
    await reach(shown(page, 'next'));
    await expect(title).toBeVisible();
    await expect(page.getByTestId('page')).toHaveCount(1);
  }
  await reach(radio(page, /^第 6 步/), 'Space');
  await expect(page).toHaveURL(/answer=5/);

  await reach(shown(page, 'contents'));
  await reach(radio(page, /^第 2 步/));
  await expect(title).toHaveAccessibleName('四个字母的自由群');
  await page.keyboard.press('ArrowLeft');
  await expect(title).toHaveAccessibleName('一个球，拼成两个');
});

test('the atlas is searched and filtered, and going back finds the same row', async ({ page }) => {
  await page.goto('/atlas');
  await reach(shown(page, 'atlas-search'), 'k');
  await page.keyboard.type('angtuoer');
  await reach(shown(page, 'kind-function'), 'Space');
  await reach(shown(page, 'property-continuous'));
  await reach(shown(page, 'property-absolutely-continuous'));
  await page.keyboard.press('Enter');
  await expect(shown(page, 'atlas-answer')).toHaveAccessibleName(/连续，但不绝对连续/);
  const row = page.getByRole('button', { name: /^康托尔函数，/ });
  await reach(row);
  await reach(shown(page, 'trait-monotone'));
  await expect(button(page, '关闭')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(shown(page, 'trait-monotone')).toBeFocused();
  await reach(button(page, '返回'));
  await expect(row).toBeFocused();
});

test('each turn of a round lands on what is new, in view on a short screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 260 });
  await openWith(page, '/practice', {
    practiceProgress: { 'zero-derivative/false': { seen: 1, right: 0, owed: 2, updatedAt: 1 } },
  });
  for (const [testID, news] of [
    ['deck-mistakes', '一致连续'],
    ['answer-true', '哪一个是反例'],
    ['candidate', '答错了'],
    ['next-question', '答对 0 题'],
    ['practice-menu', '命题两两成对'],
  ]) {
    await reach(shown(page, testID).first());
    await expect(focused(page)).toContainText(news);
    await expect(focused(page)).toBeInViewport();
  }
});

test('a setting is chosen, and the data is exported, deleted and imported', async ({ page }) => {
  await openWith(page, '/settings', { experiments: experiments(2) });
  await reach(radio(page, '深色'), 'Space');
  await expect.poll(async () => (await storedTexts(page)).settings).toContain('"theme":"dark"');

  const download = page.waitForEvent('download');
  await reach(shown(page, 'backup-export'));
  const backup = await (await download).path();
  await reach(shown(page, 'delete-all'));
  await reach(shown(page, 'delete-all-confirm'));
  await expect(shown(page, 'delete-all')).toBeFocused();
  expect(await storedExperiments(page)).toEqual([]);

  const chooser = page.waitForEvent('filechooser');
  await reach(shown(page, 'backup-import'));
  await (await chooser).setFiles(backup);
  await reach(shown(page, 'import-confirm'));
  await expect(shown(page, 'backup-import')).toBeFocused();
  expect(await storedExperiments(page)).toEqual(experiments(2));
});
