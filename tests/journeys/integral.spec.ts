import { expect, expectGlyphs, expectSpoken, test, typeValue } from '@/tests/support/journey';

test("acceptance 4: Dirichlet's sums stay at 1 and 0", async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('module-integral').click();
  await page.getByRole('radio', { name: '狄利克雷' }).click();
  await typeValue(page, 'n', '100');
  await expectSpoken(page, 'upper', '达布上和，1，精确');
  await expectSpoken(page, 'lower', '达布下和，0，精确');
  await expectSpoken(page, 'lebesgue', '勒贝格积分，0，精确');
  await expectSpoken(page, 'verdict', /^黎曼不可积，/);
});

test("acceptance 5: Thomae's upper sum falls from n = 10 to n = 1000", async ({ page }) => {
  await page.goto('/integral?fn=thomae&n=10');
  await expectSpoken(page, 'upper', '达布上和，0.4567，精确');
  await typeValue(page, 'n', '500');
  await page.getByTestId('double-n').click();
  await expectSpoken(page, 'upper', '达布上和，0.03737，精确');
  await expectSpoken(page, 'lower', '达布下和，0，精确');
  await expectSpoken(page, 'verdict', /^黎曼可积，/);
  await expectGlyphs(page);
});

test('tapping a cell gives its sup and where that is attained', async ({ page }) => {
  await page.goto('/integral?fn=thomae&n=3');
  await page.getByTestId('plot').locator('canvas').waitFor();
  await page.getByTestId('plot').click();
  await expectSpoken(page, 'cell-sup', '上确界，0.5，精确');
  await expect(page.getByTestId('cell-span')).toContainText('1/2');
});

test('a slice of the y-axis gives the measure of its preimage', async ({ page }) => {
  await page.goto('/integral?fn=step');
  await page.getByTestId('cut-y').click();
  await typeValue(page, 'slice', '4');
  await expectSpoken(page, 'slice-measure', '原像的测度，0.4167，精确');
  await expectSpoken(page, 'slice-sum', '勒贝格和，2.083，精确');
});

test('a pole and a narrow spike, which sampling misses, are both found', async ({ page }) => {
  await page.goto('/integral?fn=expr&expr=tan(x)&b=2&n=7');
  await expectSpoken(page, 'verdict', /^黎曼不可积（无界）/);
  await expectSpoken(page, 'upper', '达布上和，正无穷，精确');
  await typeValue(page, 'b', '1');
  await page.getByTestId('expr-input').fill('exp(-1e8*(x-0.3)^2)');
  await expectSpoken(page, 'upper', '达布上和，0.1429，严格界');
  await expect(page.getByTestId('sampling-missed')).toBeVisible();
  await expectGlyphs(page);
  await page.getByTestId('expr-input').fill('sin(x');
  await expect(page.getByTestId('upper')).toHaveCount(0);
});

test('an interval where the function is undefined can be narrowed', async ({ page }) => {
  await page.goto('/integral?fn=expr&expr=sqrt(x)&a=-4&b=4');
  await page.getByTestId('narrow').click();
  await expectSpoken(page, 'lebesgue', '勒贝格积分，5.33333，严格界');
});
