import { expect, expectGlyphs, expectSpoken, test, typeValue } from '@/tests/support/journey';

const picture = (page) => page.getByTestId('plot').locator('canvas').screenshot();

async function spokenNumber(page, testID: string): Promise<number> {
  const label = await page.getByTestId(testID).getAttribute('aria-label');
  return Number(label.split('，')[1].replace(/ 乘 10 的 (\S+) 次方/, 'e$1'));
}

async function expectValues(page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await expect(page.getByTestId(`value-${name}`).filter({ visible: true })).toHaveValue(value);
  }
}

test('a = 0.5, b = 13 and N = 10 redraw the curve and meet the classic condition', async ({
  page,
}) => {
  await page.goto('/pathological?a=0.2&b=3&N=2');
  await expectSpoken(page, 'verdict', /经典条件不成立.*0\.6.*连续可导/);
  await typeValue(page, 'a', '0.5');
  await expectSpoken(page, 'verdict', /经典条件不成立.*1\.5.*哈代.*处处不可导/);
  const before = await picture(page);
  await typeValue(page, 'b', '13');
  await typeValue(page, 'N', '10');
  await expectSpoken(page, 'verdict', /经典条件成立.*6\.5\s>.*5\.71/);
  await expect.poll(async () => before.equals(await picture(page))).toBe(false);
});

test('at 0.3 the ten one-sided quotients grow in size without settling', async ({ page }) => {
  await page.goto('/pathological?probeX=&kMax=3');
  await expect(page.getByTestId('no-probe')).toBeVisible();
  await typeValue(page, 'probeX', '0.3');
  await typeValue(page, 'kMax', '10');
  await expect(page.getByTestId(/^forward-/)).toHaveCount(10);
  for (const side of ['forward', 'backward']) {
    let last = 0;
    for (let k = 1; k <= 10; k++) {
      const size = Math.abs(await spokenNumber(page, `${side}-${k}`));
      expect(size).toBeGreaterThan(last);
      last = size;
    }
    expect(last).toBeGreaterThan(1e7);
  }
  await expectSpoken(page, 'forward-10', '向前差商，-4.641 乘 10 的 7 次方，严格界');
});

test('a tap places the probe on a short decimal, and 复位 undoes a zoom', async ({ page }) => {
  await page.goto('/pathological?x0=0.5&x1=0.501');
  await page.getByTestId('plot').locator('canvas').waitFor();
  await page.getByTestId('plot').click();
  await expect(page.getByTestId('value-probeX')).toHaveValue(/^0\.500[45]\d?$/);
  await page.getByRole('button', { name: '复位' }).click();
  await expectValues(page, { x0: '0', x1: '1' });
});

test('playing N narrows the window onto each new term, until it is paused', async ({ page }) => {
  await page.goto('/pathological');
  await page.getByTestId('play').click();
  await expectValues(page, { N: '1' });
  await expect(page.getByTestId('value-x0')).toHaveValue(/^0\.29/, { timeout: 10_000 });
  await page.getByRole('button', { name: '暂停' }).click();
  await expect(page.getByRole('button', { name: '逐项播放' })).toBeVisible();
});

test('playing N ends at the last term that can be seen, and says why', async ({ page }) => {
  await page.goto('/pathological?N=6');
  await page.getByTestId('play').click();
  await expect(page.getByTestId('too-fine')).toContainText('逐项播放也到此为止');
  await expectValues(page, { N: '8' });
  await expect(page.getByRole('button', { name: '逐项播放' })).toBeVisible();
});

test('a window that is too narrow is widened with a toast, and a bad probe keeps its text', async ({
  page,
}) => {
  await page.goto('/pathological?x0=0.3');
  await typeValue(page, 'x1', '0.3000001');
  await expect(page.getByText('超出范围，已调整为 0.300001').first()).toBeVisible();
  await typeValue(page, 'probeX', 'pi/');
  await expectValues(page, { x1: '0.300001', probeX: 'pi/' });
});

test('the suggestions show what they promise, and the proofs unfold', async ({ page }) => {
  await page.goto('/pathological');
  await expectSpoken(page, 'limit-derivative', '和函数的导数，不存在，精确');
  await page.getByTestId('try-2').click();
  expect(await spokenNumber(page, 'limit-forward-12')).toBe(
    await spokenNumber(page, 'limit-derivative'),
  );
  await page.getByTestId('try-3').click();
  const floor = await spokenNumber(page, 'witness-floor-8');
  const product =
    (await spokenNumber(page, 'witness-forward-8')) *
    (await spokenNumber(page, 'witness-backward-8'));
  expect(product).toBeLessThan(-(floor ** 2));
  for (const proof of [1, 2, 3]) await page.getByTestId(`proof-${proof}`).click();
  await expectGlyphs(page);
});

test('a zoomed and probed experiment survives saving, a reload and opening again', async ({
  page,
}) => {
  await page.goto('/pathological?a=0.8&b=5&N=3&probeX=0.7&kMax=7');
  const typed = { a: '0.5', b: '13', N: '10', probeX: '0.3' };
  for (const [name, text] of Object.entries(typed)) await typeValue(page, name, text);
  for (let step = 0; step < 7; step++) await page.getByTestId('zoom-probe').click();
  await expect(page.getByTestId('zoom-probe')).toBeDisabled();
  await page.getByTestId('save').click();
  await page.getByTestId('save-title').fill('放大一百万倍');
  await page.getByTestId('save-note').fill('还是不像直线');
  await page.getByTestId('save-confirm').click();
  await expect(page.getByTestId('save-title')).toBeHidden();

  await page.goto('/');
  await page.getByText('已保存', { exact: true }).first().click();
  await expect(page.getByTestId('saved-item')).toContainText('还是不像直线');
  await page.getByTestId('saved-item').click();
  await expectValues(page, { ...typed, a: '0.50', kMax: '7', x0: '0.2999995', x1: '0.3000005' });
  await expectSpoken(page, 'probe-value', '部分和，0.8515，严格界');
  await page.getByTestId('opened-note').click();
  await expect(page.getByText('还是不像直线').filter({ visible: true })).toBeVisible();
});
