import { openWith, storedExperiments } from '@/tests/support/browser-storage';
import { button, expect, expectGlyphs, test, typeValue } from '@/tests/support/journey';
import { experiments } from '@/tests/support/records';

test('acceptance 1: a fresh Saved is empty and leads Home', async ({ page }) => {
  await page.goto('/saved');
  await expect(page.getByText('还没有保存的实验')).toBeVisible();
  await expectGlyphs(page);
  await button(page, '回到首页').click();
  await expect(page.getByTestId('module-pathological')).toBeVisible();
});

test('acceptance 10: an experiment is renamed and then deleted, by swiping', async ({ page }) => {
  await openWith(page, '/saved', { experiments: experiments(1) });
  const item = page.getByTestId('saved-item');
  const swipe = async () => {
    await item.hover();
    const { x, y } = await item.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x, y + 40, { steps: 10 });
    await page.mouse.up();
  };

  await swipe();
  await button(page, '重命名').click();
  await page.getByTestId('rename-title').fill('新名字');
  await page.getByTestId('rename-confirm').click();
  await expect(item).toContainText('新名字');

  await swipe();
  await button(page, '删除').click();
  await expect(page.getByText('删除后无法恢复。')).toBeVisible();
  expect(await storedExperiments(page)).toHaveLength(1);
  await page.getByTestId('delete-confirm').click();
  await expect(page.getByText('还没有保存的实验')).toBeVisible();
  expect(await storedExperiments(page)).toEqual([]);
});

test('a re-opened experiment is updated, or saved as a new one', async ({ page }) => {
  await openWith(page, '/saved', { experiments: experiments(1) });
  await page.getByTestId('saved-item').click();
  for (const [N, action] of [
    ['12', 'save-confirm'],
    ['20', 'save-as-new'],
  ]) {
    await typeValue(page, 'N', N);
    await page.getByTestId('save').click();
    await page.getByTestId('save-title').fill(`${N} 项`);
    await page.getByTestId(action).click();
  }
  await button(page, '返回').click();
  await expect(page.getByTestId('saved-item')).toContainText(['20 项', '12 项']);
  expect(await storedExperiments(page)).toMatchObject([
    { id: 'saved-1', params: { N: 12 } },
    { params: { N: 20 } },
  ]);
});

test('the last of 500 experiments is found by search, with few rows drawn', async ({ page }) => {
  const list = experiments(500);
  list[0].note = `${'前言'.repeat(900)}叶戈罗夫`;
  await openWith(page, '/saved', { experiments: list });
  await expect(page.getByTestId('saved-count')).toHaveText('500 个实验');
  expect(await page.getByTestId('saved-item').count()).toBeLessThan(50);
  await page.getByTestId('saved-search').fill('叶戈罗夫');
  await expect(page.getByTestId('saved-item')).toHaveText([/^实验 1…(前言){4}叶戈罗夫/]);
});
