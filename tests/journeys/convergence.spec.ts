import { expect, expectGlyphs, expectSpoken, test, typeValue } from '@/tests/support/journey';

const MODES = ['pointwise', 'uniform', 'ae', 'measure', 'lp'];

test('xⁿ at n = 50 converges pointwise but not uniformly, and its sup is 1', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('module-convergence').click();
  await typeValue(page, 'n', '50');
  await expectSpoken(page, 'mode-pointwise', '逐点收敛，成立');
  await expectSpoken(page, 'mode-uniform', '一致收敛，不成立');
  await expectSpoken(page, 'sup', '误差的上确界，1，精确');
  await expectSpoken(page, 'bad-set', '超差集的测度，0.04501，精确');
  await expectSpoken(page, 'lp-norm', 'Lp 距离，0.09950，精确');
  await page.getByTestId('mode-uniform').click();
  await expect(page.getByTestId('why-uniform')).toContainText('上确界恒为');

  await typeValue(page, 'x', '99/100');
  await expectSpoken(page, 'threshold', '此点期限，230，精确');
  await expect(page).toHaveURL(/x=99%2F100/);
  await page.reload();
  await expect(page.getByTestId('value-n')).toHaveValue('50');
  await expect(page.getByTestId('value-x')).toHaveValue('99/100');
});

test('playing counts n upward, and a tap places the probe', async ({ page }) => {
  await page.goto('/convergence?sequence=typewriter&n=196');
  await page.getByTestId('play').click();
  await expect(page.getByTestId('value-n')).toHaveValue('200');
  await page.getByTestId('plot').click();
  await expect(page.getByTestId('value-x')).toHaveValue(/^0\.[45]\d?$/);
  await expect(page.getByTestId('probe-status')).toHaveText('此点不趋于零');
});

test('p flips the Lp tick of the custom sequence at 2', async ({ page }) => {
  await page.goto('/convergence?sequence=custom&p=1.5');
  await expectSpoken(page, 'mode-lp', 'Lp 收敛，成立');
  await page.getByTestId('slider-p').press('ArrowRight');
  await expectSpoken(page, 'mode-lp', 'Lp 收敛，不成立');
});

test('a typed sequence has enclosures and no ticks, and a bad one has no numbers', async ({
  page,
}) => {
  await page.goto('/convergence?sequence=typed&n=50');
  await page.getByTestId('expr-input').fill('nx*exp（-nx）');
  await expectSpoken(page, 'sup', '误差的上确界，0.3679，严格界');
  await expectSpoken(page, 'lp-norm', 'Lp 距离，0.07071，严格界');
  for (const mode of MODES) await expectSpoken(page, `mode-${mode}`, /未能判定$/);
  await expect(page.getByTestId('trend-plot')).toBeVisible();

  await page.getByTestId('expr-input').fill('sin(x');
  await expect(page.getByTestId('expr-error')).toContainText('第 6 个字符');
  await expect(page.getByTestId('sup')).toHaveCount(0);
});

test('the map proves an implication for finite measure and refutes it for infinite', async ({
  page,
}) => {
  await page.goto('/convergence');
  await page.getByTestId('pair-ae-uniform').click();
  await expect(page.getByTestId('theorem-egorov')).toBeVisible();
  await page.getByTestId('pair-ae-measure').click();
  await expect(page.getByTestId('theorem-lebesgue-in-measure')).toBeVisible();
  await page.getByTestId('map-infinite').click();
  await expectSpoken(page, 'pair-ae-measure', '几乎处处收敛，推不出，依测度收敛');
  await page.getByTestId('pair-load').click();
  await expect(page.getByTestId('sequence-escape')).toBeChecked();
  await expectSpoken(page, 'mode-ae', '几乎处处收敛，成立');
  await expectSpoken(page, 'mode-measure', '依测度收敛，不成立');
});

test('every sequence shows its reasons and its proof with no missing glyph', async ({ page }) => {
  await page.goto('/convergence');
  for (const mode of MODES) await page.getByTestId(`mode-${mode}`).click();
  const choices = await page.getByTestId(/^sequence-/).all();
  expect(choices).toHaveLength(9);
  for (const choice of choices) {
    await choice.click();
    await page.getByTestId('proof-1').click();
    await expectGlyphs(page);
  }
});
