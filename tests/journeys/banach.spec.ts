import AxeBuilder from '@axe-core/playwright';

import { expect, expectGlyphs, expectSpoken, test, typeValue } from '@/tests/support/journey';

const TITLES = [
  '一个球，拼成两个',
  '四个字母的自由群',
  '一个群，拼出两个自己',
  '把字母变成旋转',
  '先拿掉转不动的点',
  '每条轨道选一个代表',
  '补上极点和球心',
  '体积并没有翻倍',
];

/** Waits until a page has slid into place and is the only one. */
async function expectStep(page, step) {
  await expect(page.getByTestId('step-title')).toHaveText(TITLES[step]);
  await expect(page.getByTestId('page')).toHaveCount(1);
  await expect.poll(async () => (await page.getByTestId('page').boundingBox()).x).toBe(0);
}

async function centreOf(page, testID) {
  const { x, y, width, height } = await page.getByTestId(testID).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(page, testID, dx, steps = 8) {
  const { x, y } = await centreOf(page, testID);
  await page.mouse.move(x - dx / 2, y);
  await page.mouse.down();
  await page.mouse.move(x + dx / 2, y, { steps });
  await page.mouse.up();
}

async function expectRedrawn(page, action) {
  const plot = page.getByTestId('plot');
  await expect(plot.locator('canvas')).toHaveAttribute('width');
  const before = await plot.screenshot();
  await action();
  await expect.poll(async () => before.equals(await plot.screenshot())).toBe(false);
}

async function expectSchematic(page, name) {
  const schematic = page.getByTestId(`schematic-${name}`);
  await schematic.scrollIntoViewIfNeeded();
  await expect(schematic).toContainText('示意图');
  await expect(schematic.locator('img')).toHaveJSProperty('naturalWidth', 1440);
}

test('a learner handles all eight pages, reloads in the middle and resets', async ({ page }) => {
  test.slow();
  const press = (testID) => page.getByTestId(testID).click();
  const next = async (step, choice) => {
    await press('proof-1');
    await expectGlyphs(page);
    await press('next');
    await expectStep(page, step);
    await expect(page.getByTestId('choice')).toContainText(choice);
  };
  await page.goto('/');
  await press('module-banach');
  await expectStep(page, 0);
  await expectSchematic(page, 'doubling');
  await expectRedrawn(page, () => press('shift'));

  await next(1, '还没用到');
  await page.getByTestId('word-input').fill('abc');
  await expect(page.getByTestId('word-error')).toContainText('第 3 个字符');
  await page.getByTestId('word-input').fill('b a b^-1');
  await expectRedrawn(page, () => press('letter-b'));
  await expectSpoken(page, 'cancelled', 'b、a、b 的逆、b，消去 1 对');
  await expectSpoken(page, 'word', '既约字，b、a');

  await next(2, '还没用到');
  await expectRedrawn(page, () => press('move-a'));
  await expectSpoken(page, 'verdict', /161 个字，45 个在 P_1，116 个在 aP_2/);
  await typeValue(page, 'depth', '4');
  await press('move-b');
  await expectSpoken(page, 'verdict', /53 个字，13 个在 P_3，40 个在 bP_4/);

  await next(3, '还没用到');
  await page.getByRole('button', { name: '清空' }).click();
  await press('letter-a');
  await press('letter-a');
  await expect(page.getByTestId('triple')).toHaveText('(−8, −7, 0)');
  await expect(page).toHaveURL(/turns=aa/);
  await page.reload();
  await expectStep(page, 3);
  await expectSpoken(page, 'remainder', '余数，2，精确');
  await page.goto('/');
  await expect(page.getByTestId('module-banach')).toContainText('第 4 步');
  await press('module-banach');
  await expectStep(page, 3);

  await next(4, '还没用到');
  await expectSpoken(page, 'orbit-points', '不同的点，485，精确');
  await expectRedrawn(page, () => press('start-pole'));
  await expectSpoken(page, 'orbit-points', '不同的点，243，精确');

  await next(5, '就在这里用到');
  await expectRedrawn(page, () => page.getByRole('button', { name: '向右转动球面' }).click());
  await expectRedrawn(page, () => press('move-a'));
  await expectSpoken(page, 'verdict', /^两块拼出整条轨道/);
  await expectSchematic(page, 'representatives');

  await next(6, '这一步不需要');
  await expectRedrawn(page, () => press('shift'));
  await expectSpoken(page, 'plot', /缺口已经补上/);

  await next(7, '已经用过');
  await expectSchematic(page, 'reassembly');
  await page.getByRole('radio', { name: TITLES[6] }).click();
  await expectSpoken(page, 'verdict', /^不是这一步/);
  await page.getByRole('radio', { name: TITLES[5] }).click();
  await expectSpoken(page, 'verdict', /^答对了/);
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);

  await press('finish');
  await expect(page.getByTestId('module-banach')).toContainText('第 8 步');
  await page.goto('/settings');
  await press('reset-banach');
  await expect(page.getByTestId('reset-banach')).toContainText('还没有开始');
  await page.goto('/banach');
  await expectStep(page, 0);
});

test('a drag on the text turns the page; one on the sphere or in a field does not', async ({
  page,
}) => {
  await page.goto('/banach?step=4');
  await expectStep(page, 4);
  await drag(page, 'step-title', -240);
  await expectStep(page, 5);
  for (const steps of [8, 3]) await expectRedrawn(page, () => drag(page, 'plot', -240, steps));
  await expectStep(page, 5);
  await drag(page, 'step-title', 240);
  await expectStep(page, 4);
  await page.getByTestId('contents').click();
  await page.getByRole('radio', { name: TITLES[1] }).click();
  await expectStep(page, 1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await drag(page, 'word-input', -220);
  await expectStep(page, 1);
  await page.getByTestId('previous').click();
  await expectStep(page, 0);
  await drag(page, 'schematic-doubling', 240);
  await expectStep(page, 0);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a finger turns the sphere, scrolls the text or turns the page', async ({
    page,
    context,
  }) => {
    await page.goto('/banach?step=4');
    await expectStep(page, 4);
    const input = await context.newCDPSession(page);
    const swipe = async (testID, dx, dy) => {
      const { x, y } = await centreOf(page, testID);
      for (let i = 0; i <= 8; i++) {
        await input.send('Input.dispatchTouchEvent', {
          type: i === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [{ x: x + dx * (i / 8 - 0.5), y: y + (dy * i) / 8 }],
        });
      }
      await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    };
    await expectRedrawn(page, () => swipe('plot', -240, 0));
    await expectStep(page, 4);
    await swipe('step-title', -240, 0);
    await expectStep(page, 5);
    await swipe('step-title', 0, -120);
    await expect
      .poll(() => page.getByTestId('column').evaluate((column) => column.scrollTop))
      .toBeGreaterThan(40);
    await expectStep(page, 5);
  });
});

test('a page saved with a note opens as it was left', async ({ page }) => {
  await page.goto('/banach?step=2&shift=b');
  await page.getByTestId('save').click();
  await page.getByTestId('save-note').fill('e 在第一块里');
  await page.getByTestId('save-confirm').click();
  await page.getByTestId('next').click();
  await expectStep(page, 3);
  await page.goto('/saved');
  await page.getByTestId('saved-item').click();
  await expectStep(page, 2);
  await expect(page.getByTestId('move-b')).toBeChecked();
  await page.getByTestId('opened-note').click();
  await expect(page.getByTestId('page').getByText('e 在第一块里')).toBeVisible();
});

test('only the steps with a computed figure offer it for export', async ({ page }) => {
  await page.goto('/banach?step=0');
  for (const [step, buttons] of [1, 1, 1, 1, 1, 1, 1, 0].entries()) {
    if (step > 0) await page.getByRole('button', { name: '下一步' }).click();
    await expectStep(page, step);
    await expect(page.getByTestId('export-figure')).toHaveCount(buttons);
  }
});
