import { appendFileSync, cpSync } from 'node:fs';

import { MODULE_IDS } from '@/lib/modules/ids';
import { expect, test } from '@/tests/support/journey';
import { serve } from '@/tests/support/serve';

test.use({ serviceWorkers: 'allow' });

const kept = (page) =>
  expect.poll(() => page.evaluate('navigator.serviceWorker.controller?.state')).toBe('activated');

test('acceptance 12: after one visit to Home, every route works offline', async ({
  page,
  context,
}) => {
  test.slow();
  const site = await serve();
  await page.goto(site.url);
  await kept(page);
  site.close();
  await context.setOffline(true);
  for (const route of [...MODULE_IDS, 'atlas/cantor-function']) {
    await page.goto(`${site.url}/${route}`);
    await expect(page.locator('canvas').first()).toBeVisible();
  }
  const titles = {
    atlas: '反例图鉴',
    practice: '辨析',
    saved: '已保存',
    settings: '设置',
    about: '关于',
  };
  for (const [route, name] of Object.entries(titles)) {
    await page.goto(`${site.url}/${route}`);
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
  }
});

test('an update waits, and leaves what is being typed alone', async ({ page }, { outputDir }) => {
  cpSync('dist', outputDir, { recursive: true });
  const site = await serve(outputDir);
  await page.goto(`${site.url}/integral`);
  await kept(page);
  await page.getByTestId('save').click();
  await page.getByTestId('save-note').fill('写到一半');
  appendFileSync(`${outputDir}/sw.js`, '\n// the next release');
  await page.evaluate('navigator.serviceWorker.ready.then((worker) => worker.update())');
  await expect
    .poll(() =>
      page.evaluate('navigator.serviceWorker.ready.then((worker) => worker.waiting?.state)'),
    )
    .toBe('installed');
  await expect(page.getByTestId('save-note')).toHaveValue('写到一半');
  site.close();
});

test('the page is a Chinese, installable app that allows no other origin', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await kept(page);
  await expect(page).toHaveTitle('反例镜');
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-CN');
  const policy = await page
    .locator('meta[http-equiv=Content-Security-Policy]')
    .getAttribute('content');
  expect(policy).toMatch(/^default-src 'self';/);
  expect(policy).not.toMatch(/https?:|\*|'unsafe-eval'/);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // Playwright's windows are private ones, in which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
