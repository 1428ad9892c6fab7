import stored from '@/tests/fixtures/store-v1.json';
import { openWith, storedExperiments, storedTexts } from '@/tests/support/browser-storage';
import { expect, expectGlyphs, test } from '@/tests/support/journey';
import { fullList } from '@/tests/support/records';

async function exportAndDeleteAll(page) {
  const download = page.waitForEvent('download');
  await page.getByTestId('backup-export').click();
  const path = await (await download).path();
  await page.getByTestId('delete-all').click();
  await page.getByTestId('delete-all-confirm').click();
  await expect(page.getByText(/^0 个实验/)).toBeVisible();
  return path;
}

async function chooseBackup(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('backup-import').click();
  await (await chooser).setFiles(file);
}

async function fillSaveSheet(page, title, note = '') {
  await page.getByTestId('save').click();
  await page.getByTestId('save-title').fill(title);
  await page.getByTestId('save-note').fill(note);
}

test('export, delete all and import bring every field back', async ({ page }) => {
  await openWith(page, '/settings', stored);
  const before = await storedTexts(page);
  const file = await exportAndDeleteAll(page);
  expect(await storedTexts(page)).toEqual({ settings: before.settings });

  await chooseBackup(page, file);
  await expect(page.getByTestId('import-preview')).toContainText('新增 8 个实验');
  await expectGlyphs(page);
  await page.getByTestId('import-confirm').click();
  await expect.poll(() => storedTexts(page)).toEqual(before);

  await chooseBackup(page, file);
  await expect(page.getByTestId('import-message')).toContainText('没有新的内容');
});

test('a cut-off file is refused with its cause', async ({ page }) => {
  await page.goto('/settings');
  const buffer = Buffer.from('{"format":"fanlijing-backup","version":1,"experiments":[');
  await chooseBackup(page, { name: 'backup.json', mimeType: 'application/json', buffer });
  await expect(page.getByTestId('import-message')).toContainText('文件不完整');
  expect(await storedTexts(page)).toEqual({});
});

test('a full disk keeps the sheet and its text, and the save works once there is room', async ({
  page,
}) => {
  await page.goto('/pathological');
  await fillSaveSheet(page, '磁盘满了', '别丢');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('ballast', (localStorage.ballast ?? '') + 'x'.repeat(size));
      } catch {
        // Half as much may still fit.
      }
    }
  });
  await page.getByTestId('save-confirm').click();
  await expect(page.getByTestId('save-error')).toHaveText('保存失败，内容仍在，请重试。');
  await page.evaluate(() => localStorage.removeItem('ballast'));
  await page.getByTestId('save-confirm').click();
  await expect
    .poll(() => storedExperiments(page))
    .toMatchObject([{ title: '磁盘满了', note: '别丢' }]);
});

test('two tabs that save at the same instant lose nothing', async ({ page, context }) => {
  const tabs = [page, await context.newPage()];
  // A long list takes long to reach the other tab.
  const earlier = fullList().slice(10);
  await openWith(page, '/measure', { experiments: earlier });
  await tabs[1].goto('/measure');
  const titles = [];
  for (let round = 0; round < 4; round++) {
    for (const tab of tabs) {
      titles.push(`第 ${titles.length + 1} 个`);
      await fillSaveSheet(tab, titles.at(-1));
    }
    // Holding the app's lock lines both saves up, so that one follows the other with no pause.
    await page.evaluate(
      () =>
        new Promise((held) =>
          navigator.locks.request(
            'storage',
            () => new Promise((release) => held(void (window.release = release))),
          ),
        ),
    );
    for (const tab of tabs) await tab.getByTestId('save-confirm').click();
    await page.evaluate('release()');
    for (const tab of tabs) await expect(tab.getByTestId('save-title')).toBeHidden();
  }
  await expect
    .poll(async () =>
      (await storedExperiments(page))
        .slice(earlier.length)
        .map(({ title }) => title)
        .sort(),
    )
    .toEqual(titles);
});

test('markup in a title or note is shown as those characters everywhere', async ({ page }) => {
  const title = String.raw`<b>$\frac12$</b>`;
  const note = '**<i>$x^2$</i>** &amp;';
  const dialog = page.getByRole('dialog');
  await page.goto('/pathological');
  await fillSaveSheet(page, title, note);
  await page.getByTestId('save-confirm').click();
  await expect(page.getByTestId('opened-note')).toContainText(title);
  await page.getByTestId('opened-note').click();
  await expect(page.getByText(note)).toBeVisible();
  await page.getByTestId('save').click();
  await expect(dialog).toContainText(title);

  await page.goto('/settings');
  await chooseBackup(page, await exportAndDeleteAll(page));
  await expect(dialog).toContainText(title);
  await page.getByTestId('import-confirm').click();
  await expect(dialog).toBeHidden();

  await page.goto('/saved');
  await page.getByTestId('saved-search').fill('\\frac');
  await expect(page.getByTestId('saved-item')).toContainText(title + note);
  await page.getByLabel(`更多操作：${title}`).click();
  await expect(dialog).toContainText(title + note);
  await dialog.getByRole('button', { name: '删除' }).click();
  await expect(dialog).toContainText(`“${title}”`);
});

test('a theme outlasts a reload, and About gives the version', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: '深色' }).click();
  await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(23, 29, 43)');
  await page.reload();
  await expect(page.getByRole('radio', { name: '深色' })).toBeChecked();
  await page.getByRole('link', { name: '关于反例镜' }).click();
  await expect(page.getByText(/^版本 \d+\.\d+\.\d+$/)).toBeVisible();
});
