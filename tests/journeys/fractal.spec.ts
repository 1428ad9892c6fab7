import { expect, expectGlyphs, expectSpoken, test, typeValue } from '@/tests/support/journey';

test('acceptance 8: Koch at level 5 has a slope within 0.03 of 1.2619', async ({ page }) => {
  await page.goto('/fractal?shape=cantor&level=3');
  await expectSpoken(page, 'slope', '拟合斜率，0.6309，估计');
  await page.getByRole('radio', { name: '科赫曲线' }).click();
  await typeValue(page, 'level', '5');
  await expectSpoken(page, 'slope', '拟合斜率，1.2717，估计');
  await expectSpoken(page, 'dimension', '豪斯多夫维数，1.2619，精确');
  await expectSpoken(page, 'boxes-5', '方格数，930，精确');
  await expectGlyphs(page);
});

test('a chosen row draws its boxes, and too many lower the drawn level', async ({ page }) => {
  await page.goto('/fractal?shape=sierpinski&level=8');
  await expectSpoken(page, 'plot', /第 8 级.*275 个/);
  await expect(page.getByTestId('lowered')).toHaveCount(0);
  await page.getByTestId('boxes-5').click();
  await expect(page.getByTestId('lowered')).toContainText('已改画第 7 级');
  await expect(page.getByTestId('lowered')).toBeInViewport();
  await expect(page).toHaveURL(/k=5/);
  await page.reload();
  await expectSpoken(page, 'plot', /第 7 级.*8843 个/);
  await page.getByTestId('grid-2').click();
  await expectSpoken(page, 'boxes-8', '方格数，9780，精确');
  await expectSpoken(page, 'slope', '拟合斜率，1.6377，估计');
});
