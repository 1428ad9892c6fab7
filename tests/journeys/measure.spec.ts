import { expect, expectGlyphs, expectSpoken, test, typeValue } from '@/tests/support/journey';

const press = (page, name: string) => page.getByRole('button', { name, exact: true }).click();

test('acceptance 6: level 5 has 32 intervals of total length 0.1317', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('module-measure').click();
  await typeValue(page, 'level', '4');
  await expectSpoken(page, 'count', '区间个数，16，精确');
  await page.getByRole('button', { name: /增大.*层级/ }).click();
  await expectSpoken(page, 'count', '区间个数，32，精确');
  await expectSpoken(page, 'length', '总长度，0.1317，精确');
});

test('typed points are decided exactly, or not at all', async ({ page }) => {
  await page.goto('/measure');
  for (const [text, membership, image] of [
    ['0.1', /^属于.*每 4 位/, '二进制像，0.2，精确'],
    ['１／３', /^属于.*左端点/, '二进制像，0.5，精确'],
    ['0.333333', /^不属于.*第 14 级/, '康托尔函数值，0.4999，精确'],
    ['pi/4', /^不属于.*第 2 级.*7\/9.*8\/9/, '康托尔函数值，0.75，精确'],
    ['(sin(1)^2+cos(1)^2)/4', /^未能判定/, '康托尔函数值，0.3333，严格界'],
  ]) {
    await typeValue(page, 'probePoint', text);
    await expectSpoken(page, 'membership', membership);
    await expectSpoken(page, 'binary', image);
    await expectGlyphs(page);
  }
});

test('the two ends of a gap have different addresses and one image', async ({ page }) => {
  await page.goto('/measure?probePoint=1/3');
  await expectSpoken(page, 'ternary-digits', '三进制，零点 0，循环节 2');
  await press(page, '换到空隙另一端');
  await expectSpoken(page, 'ternary-digits', '三进制，零点 2，循环节 0');
  await expectSpoken(page, 'binary', '二进制像，0.5，精确');
});

test('the map runs backwards, and a long period is cut short', async ({ page }) => {
  await page.goto('/measure');
  await typeValue(page, 'image', '2/5');
  await expectSpoken(page, 'ternary', '探针，0.3，精确');
  await typeValue(page, 'image', '1/1000003');
  await expect(page).toHaveURL(/1000003/);
  await page.reload();
  await expectSpoken(page, 'membership', /^属于/);
  await expect(page.getByTestId('cut-short')).toContainText('前 48 位');
  await typeValue(page, 'probePoint', '1/4');
  await expectSpoken(page, 'binary', '二进制像，0.3333，精确');
  await expect(page.getByTestId('value-image')).toHaveValue('');
});

test('left and right choices build a member', async ({ page }) => {
  await page.goto('/measure');
  await press(page, '向右 2');
  await press(page, '向左 0');
  await expect(page.getByTestId('value-probePoint')).toHaveValue('3/4');
  await page.getByRole('radio', { name: '以后一直向左' }).click();
  await expect(page.getByTestId('value-probePoint')).toHaveValue('2/3');
  await press(page, '退一步');
  await expect(page.getByTestId('walk')).toHaveText('已走 1 步：右');
});

test('a tap moves the probe, and a close-up reaches one interval of level 12', async ({ page }) => {
  await page.goto('/measure?level=12');
  await expect(page.getByTestId('plot').locator('canvas')).toBeVisible();
  await page.getByTestId('plot').click();
  await expectSpoken(page, 'membership', /^不属于.*第 1 级/);
  await typeValue(page, 'probePoint', '1/4');
  await press(page, '放大到探针');
  await expect(page).toHaveURL(/x0=0\.249999\d*&x1=0\.250001/);
});

test('the fat set keeps measure 1 − r and has no address panel', async ({ page }) => {
  await page.goto('/measure?level=2');
  await page.getByRole('switch', { name: '胖康托尔集' }).click();
  await expectSpoken(page, 'length', '总长度，0.625，精确');
  await typeValue(page, 'r', '0.1');
  await expectSpoken(page, 'limit', '极限的测度，0.9，精确');
  await expect(page.getByTestId('membership')).toHaveCount(0);
  await expectGlyphs(page);
});

for (const [link, result, label] of [
  ['/measure?level=9&image=2/5&x0=0.29&x1=0.31', 'ternary', '探针，0.3，精确'],
  ['/fractal?shape=sierpinski&level=7&grid=2&k=5', 'plot', /第 7 级.*354 个/],
  ['/integral?fn=expr&expr=2^x&n=1', 'upper', /^达布上和，2/],
  ['/convergence?sequence=spike&n=7&finite=false&from=lp&to=ae', 'sup', /，7，精确/],
] as const) {
  test(`${link} can be saved and opened again`, async ({ page }) => {
    await page.goto(link);
    await page.getByTestId('save').click();
    await page.getByTestId('save-confirm').click();
    await expect(page.getByTestId('save-confirm')).toHaveCount(0);
    await page.goto('/saved');
    await page.getByTestId('saved-item').click();
    await expectSpoken(page, result, label);
  });
}
