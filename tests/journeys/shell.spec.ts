import { expect, expectGlyphs, test, typeValue } from '@/tests/support/journey';

test('Home paints while CanvasKit is still on its way', async ({ page }) => {
  await page.route('**/*.wasm', () => {});
  await page.goto('/');
  await expect(page.getByTestId(/^module-/)).toHaveCount(7);
  await expectGlyphs(page);
});

test('Home offers to continue with the last module', async ({ page }) => {
  await page.goto('/integral');
  await page.getByRole('button', { name: '返回' }).click();
  await page.getByTestId('resume').click();
  await expect(page.getByRole('heading', { name: '积分对比' })).toBeVisible();
});

test('an unknown link leads home', async ({ page }) => {
  await page.goto('/nowhere');
  await page.getByRole('button', { name: '回到首页' }).click();
  await expect(page.getByTestId('module-pathological')).toBeVisible();
});

test('the address follows the controls without adding history', async ({ page }) => {
  await page.goto('/integral?n=10');
  const entries = await page.evaluate('history.length');
  await page.getByTestId('slider-n').press('ArrowRight');
  await expect(page).toHaveURL(/n=11/);
  await page.getByTestId('slider-n').press('End');
  await expect(page).toHaveURL(/n=2000/);
  expect(await page.evaluate('history.length')).toBe(entries);
  await page.reload();
  await expect(page.getByTestId('value-n')).toHaveValue('2000');
});

test('a slider follows a drag before it is released', async ({ page }) => {
  await page.goto('/integral?n=1');
  const { x, y, width } = await page.getByTestId('slider-n').boundingBox();
  await page.mouse.move(x + 13, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + width, y + 22, { steps: 6 });
  await expect(page.getByTestId('value-n')).toHaveValue('2000');
});

test('a value out of range is clamped with a toast, and a bad one stays to be mended', async ({
  page,
}) => {
  await page.goto('/integral?n=5000&fn=nonsense');
  await expect(page.getByTestId('toast')).toContainText('超出范围，已调整为 2000');
  await expect(page.getByTestId('params-warning')).toContainText('fn');
  await typeValue(page, 'n', '－３');
  await expect(page.getByTestId('toast')).toHaveText('超出范围，已调整为 1');
  await typeValue(page, 'n', '1+');
  await expect(page.getByTestId('value-n')).toHaveValue('1+');
  await expect(page.getByText(/第 3 个字符/)).toBeVisible();
});

test('a change made the moment before leaving is still there on return', async ({ page }) => {
  await page.goto('/atlas');
  await expect(page).toHaveURL(/q=/);
  await page.evaluate(() => {
    for (const id of ['property-monotone', 'atlas-item'])
      document.querySelector(`[data-testid=${id}]`).click();
  });
  await expect(page.getByTestId('readout-1')).toBeVisible();
  // Long enough for the covered screen to have rewritten its address.
  await page.waitForTimeout(500);
  await page.goBack();
  await expect(page).toHaveURL(/has=monotone/);
});
