import { expect, expectGlyphs, expectSpoken, test, typeValue } from '@/tests/support/journey';

const press = (page, name: string) => page.getByRole('button', { name, exact: true }).click();

test('acceptance 9: a cone is saved, and opens again with every field', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('module-workbench').click();
  await typeValue(page, 'x0', 'pi/4');
  await page.getByTestId('tool-volume').click();
  await page.getByTestId('expr-input').fill('x');
  await typeValue(page, 'n', '1000');
  await expectSpoken(page, 'volume', '体积，1.04720，估计');
  await expectSpoken(page, 'true-volume', '体积的真值，1.047198，严格界');

  await page.getByTestId('save').click();
  await page.getByTestId('save-title').fill('cone');
  await page.getByTestId('save-confirm').click();
  await expect(page.getByTestId('save-title')).toBeHidden();
  await page.goto('/saved');
  await page.getByTestId('saved-item').filter({ hasText: 'cone' }).click();

  await expectSpoken(page, 'volume', '体积，1.04720，估计');
  await expect(page.getByTestId('expr-input')).toHaveValue('x');
  await expect(page.getByTestId('method-disk')).toBeChecked();
  for (const [name, value] of Object.entries({ a: '0', b: '1', n: '1000', x0: 'pi/4' })) {
    await expect(page.getByTestId(`value-${name}`)).toHaveValue(value);
  }
});

for (const [tool, result] of [
  ['diffquot', 'forward-1'],
  ['darboux', 'upper'],
  ['volume', 'volume'],
]) {
  test(`acceptance 11: sin(x clears the result of ${tool} until it is mended`, async ({ page }) => {
    await page.goto(`/workbench?tool=${tool}`);
    await expect(page.getByTestId(result)).toBeVisible();
    await page.getByTestId('expr-input').fill('sin(x');
    await expect(page.getByTestId('expr-error')).toHaveText('第 6 个字符处缺少右括号');
    await expect(page.getByTestId(result)).toHaveCount(0);
    await press(page, '改为 sin(x)');
    await expect(page.getByTestId(result)).toBeVisible();
    await expectGlyphs(page);
  });
}

test('the maths keys type at the caret, and leave the focus in the field', async ({ page }) => {
  await page.goto('/workbench');
  const field = page.getByTestId('expr-input');
  await field.fill('');
  for (const key of ['输入 sin', '输入圆周率', '输入 x', '输入右括号', '输入加号'])
    await press(page, key);
  await page.keyboard.type('1');
  await expect(field).toHaveValue('sin(pix)+1');
  await page.keyboard.press('Home');
  await press(page, '输入平方根');
  await page.keyboard.type('2');
  await expect(field).toHaveValue('sqrt(2)sin(pix)+1');

  await press(page, '例子');
  await press(page, 'abs(x-1)');
  await press(page, '输入 x');
  await expect(field).toHaveValue('abs(x-1)x');
});

test('quotients are exact where doubles would cancel, and a hole can be filled', async ({
  page,
}) => {
  await page.goto('/workbench?expr=x²&x0=1e6&hList=1e-9');
  await expectSpoken(page, 'forward-1', '向前差商，2000000.000000001，精确');
  await page.getByTestId('expr-input').fill('ｓｉｎ（ｘ）、ｘ');
  await typeValue(page, 'x0', '0');
  await expectSpoken(page, 'forward-1', '向前差商，无定义，精确');
  await typeValue(page, 'fx0', '1');
  await expectSpoken(page, 'forward-1', '向前差商，-1.66667 乘 10 的 -10 次方，严格界');
});

test('Enter ends an expression or a list, and adds nothing to it', async ({ page }) => {
  await page.goto('/workbench?hList=1e-1');
  const [expression, steps] = [page.getByTestId('expr-input'), page.getByTestId('value-hList')];
  await expression.fill('x^2\n+1');
  await expression.press('Enter');
  await expect(expression).toHaveValue('x^2 +1');
  await typeValue(page, 'hList', `${await steps.inputValue()},1/4`);
  await expect(steps).toHaveValue('1e−1, 1/4');
  // At 1 the forward quotient of x² + 1 is 2 + h.
  await expectSpoken(page, 'forward-1', '向前差商，2.1，精确');
  await expectSpoken(page, 'forward-2', '向前差商，2.25，精确');
});

test('changing tab keeps what was typed, finished or not', async ({ page }) => {
  await page.goto('/workbench');
  await page.getByTestId('expr-input').fill('1/sqrt(x)');
  await page.getByTestId('value-hList').fill('0.1,1/');
  await page.getByTestId('tool-volume').click();
  await expectSpoken(page, 'volume', '体积，正无穷，精确');
  await page.getByTestId('method-shell').click();
  await expectSpoken(page, 'true-volume', /^体积的真值，4\.18879/);
  await page.getByTestId('tool-diffquot').click();
  await expect(page.getByTestId('expr-input')).toHaveValue('1/sqrt(x)');
  await expect(page.getByTestId('value-hList')).toHaveValue('0.1,1/');
});
