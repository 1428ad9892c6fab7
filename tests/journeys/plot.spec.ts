import { readFileSync } from 'node:fs';

import { expect, test } from '@/tests/support/journey';

async function open(page, x0 = 0.2, x1 = 0.4) {
  await page.goto(`/pathological?x0=${x0}&x1=${x1}`);
  const plot = page.getByTestId('plot').first();
  await plot.locator('canvas').waitFor();
  const { x, y, width, height } = await plot.boundingBox();
  return { plot, x: x + width / 2, y: y + height / 2 };
}

const param = (page, name) => Number(new URL(page.url()).searchParams.get(name));
const width = (page) => expect.poll(() => param(page, 'x1') - param(page, 'x0'));
const left = (page) => expect.poll(() => param(page, 'x0'));

test('the wheel zooms down to a width of 1e-6, and a drag pans', async ({ page }) => {
  const { x, y } = await open(page);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -6000);
  await width(page).toBeCloseTo(1e-6, 8);
  await expect(page.getByRole('button', { name: '放大', exact: true })).toBeDisabled();
  const before = param(page, 'x0');
  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 10 });
  await page.mouse.up();
  await left(page).toBeGreaterThan(before + 2e-7);
  await width(page).toBeCloseTo(1e-6, 8);
});

test('the keyboard zooms and pans', async ({ page }) => {
  const { plot } = await open(page);
  await plot.press('+');
  await width(page).toBeCloseTo(0.1, 6);
  await plot.press('ArrowRight');
  await left(page).toBeGreaterThan(0.255);
  await plot.press('-');
  await width(page).toBeCloseTo(0.2, 3);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a zoom is animated unless motion is reduced (${reducedMotion})`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install({ time: 0 });
    const { plot } = await open(page);
    const clip = await plot.boundingBox();
    await page.clock.pauseAt(600_000);
    await plot.press('+');
    const seen = new Set();
    for (let frame = 0; frame < 8; frame++) {
      seen.add((await page.screenshot({ clip })).toString('base64'));
      await page.clock.runFor(40);
    }
    await expect(plot).toHaveAttribute('aria-label', /从 0.25 到 0.35/);
    expect(seen.size > 3).toBe(reducedMotion !== 'reduce');
  });
}

test.describe('on a touch screen too short to pin the plot', () => {
  test.use({ hasTouch: true, isMobile: true, viewport: { width: 360, height: 560 } });

  test('a pinch zooms, and a vertical drag scrolls the page', async ({ page, context }) => {
    const { x, y } = await open(page);
    const input = await context.newCDPSession(page);
    const touch = async (fingers) => {
      for (let step = 0; step <= 12; step++) {
        const type = step === 0 ? 'touchStart' : 'touchMove';
        await input.send('Input.dispatchTouchEvent', { type, touchPoints: fingers(8 * step) });
      }
      await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    };
    await touch((moved) => [-1, 1].map((side, id) => ({ id, x: x + side * (25 + moved), y })));
    await width(page).toBeLessThan(0.15);
    const address = page.url();
    await touch((moved) => [{ x, y: y - moved }]);
    await expect
      .poll(() => page.getByTestId('column').evaluate((column) => column.scrollTop))
      .toBeGreaterThan(40);
    expect(page.url()).toBe(address);
  });
});

test('a WebGL context that the browser takes away is replaced', async ({ page }) => {
  const canvas = (await open(page)).plot.locator('canvas');
  await expect(canvas).toHaveAttribute('width');
  await canvas.evaluate((it) =>
    it.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext(),
  );
  await expect
    .poll(() => canvas.evaluate((it) => it.getContext('webgl2').isContextLost()))
    .toBe(false);
});

test('without WebGL the plot says why, and the figure can still be exported', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
  await page.goto('/pathological');
  await expect(page.getByText('浏览器没有启用 WebGL').first()).toBeVisible();
  await expect(page.getByTestId('verdict')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export-figure').click(),
  ]);
  expect(download.suggestedFilename()).toBe('反例镜-病态函数.png');
  const png = readFileSync(await download.path());
  expect([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
    'PNG',
    2880,
    1620,
  ]);
});

test('a zoom button can be tapped over all of its 44 points', async ({ page }) => {
  await open(page);
  const zoomIn = page.getByRole('button', { name: '放大', exact: true });
  for (const y of [1, 43]) await zoomIn.click({ position: { x: 22, y } });
  await width(page).toBeCloseTo(0.05, 6);
});

test('the next screen draws its own figure on a canvas that the last one gave back', async ({
  page,
}) => {
  const plot = page.getByTestId('plot');
  const visit = async (module: string) => {
    await page.getByTestId(`module-${module}`).click();
    await expect(plot.locator('canvas')).toHaveAttribute('width');
  };
  await page.goto('/');
  await visit('pathological');
  await page.locator('canvas').evaluateAll((all) => all.forEach((it) => (it.title = 'used')));
  await page.getByLabel('返回', { exact: true }).click();
  await visit('fractal');
  await expect(plot.locator('canvas')).toHaveAttribute('title', 'used');
  const blank = await plot.screenshot({ style: 'canvas { opacity: 0 }' });
  await expect.poll(async () => blank.equals(await plot.screenshot())).toBe(false);
});

test('a window that holds none of the figure says so', async ({ page }) => {
  await page.goto('/atlas/koch-curve');
  const plot = page.getByTestId('plot');
  await plot.locator('canvas').waitFor();
  const { width, height } = await plot.boundingBox();
  // In the hollow under the summit.
  await plot.hover({ position: { x: width / 2, y: height - 60 } });
  await page.mouse.wheel(0, -1200);
  await expect(page.getByText('这里没有图形')).toBeVisible();
  await plot.press('0');
  await expect(page.getByText('这里没有图形')).toBeHidden();
});

test('a drag still ends after a zoom in the middle of it', async ({ page }) => {
  await page.goto('/fractal?shape=sierpinski');
  const plot = page.getByTestId('plot');
  const { x, y } = await plot.locator('canvas').boundingBox();
  await page.mouse.move(x + 100, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 130, y + 100, { steps: 3 });
  await plot.press('+');
  await expect(plot).toHaveAttribute('aria-label', /当前横轴/);
  await page.mouse.move(x + 340, y + 100, { steps: 3 });
  await page.mouse.up();
  await expect(plot).toHaveAttribute('aria-label', /从 0 到 0.5/);
});

test('a legend of several lines cuts nothing off the first frames', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 780 });
  await page.goto('/');
  const overhangs = await page.evaluateHandle(() => {
    const seen = new Set<number>();
    (function look() {
      requestAnimationFrame(look);
      const clip = document.querySelector('[data-testid=plot] > :first-child');
      if (clip?.firstChild) seen.add(clip.scrollHeight - clip.clientHeight);
    })();
    return seen;
  });
  await page.getByTestId('module-convergence').click();
  const plot = page.getByTestId('plot').first();
  await expect(plot.locator('canvas')).toHaveAttribute('width');
  expect(await plot.evaluate((it) => it.nextElementSibling.clientHeight)).toBeGreaterThan(2 * 18);
  await expect.poll(() => overhangs.evaluate((seen) => [...seen])).toEqual([0]);
});
