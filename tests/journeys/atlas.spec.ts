import { readdirSync } from 'node:fs';

import { followLink } from '@/tests/support/follow-link';
import {
  expect,
  expectGlyphs,
  expectSpoken,
  shown,
  test,
  typeValue,
} from '@/tests/support/journey';
import { keepPixels, wrongUntilFinished } from '@/tests/support/screen-faults';

test("黎曼函数 finds Thomae's function, and going back keeps the search", async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('open-atlas').click();
  await page.getByTestId('atlas-search').pressSequentially('黎曼函数');
  await expect(page.getByTestId('atlas-item').first()).toContainText('托马函数');
  await page.getByTestId('atlas-item').first().click();
  await expect(page).toHaveURL(/atlas\/thomae/);
  await expectSpoken(page, 'readout-1', '够到虚线的点数，11，精确');
  await page.goBack();
  await expect(page.getByTestId('atlas-search')).toHaveValue('黎曼函数');
});

test('continuous and monotone but not absolutely continuous has an example', async ({ page }) => {
  await page.goto('/atlas');
  for (const id of ['continuous', 'monotone', 'absolutely-continuous', 'absolutely-continuous']) {
    await page.getByTestId(`property-${id}`).click();
  }
  await expect(page).toHaveURL(/lacks=absolutely-continuous/);
  await page.reload();
  await expect(page.getByTestId('atlas-answer')).toContainText('有例子');
  await page.getByTestId('atlas-item').filter({ hasText: '康托尔函数' }).first().click();
  await page.getByTestId('trait-lipschitz').click();
  await expect(page.getByTestId('trait-sheet')).toContainText('逆否命题');
  await expectGlyphs(page);
});

test('a monotone derivative that jumps is impossible, with proofs', async ({ page }) => {
  await page.goto('/atlas?kind=function&has=monotone,has-primitive&lacks=continuous');
  await expect(page.getByTestId('atlas-answer')).toContainText('不可能');
  await expect(page.getByTestId('atlas-count')).toHaveText('0 个结果');
  await page.getByTestId('theorem-darboux').click();
  await expect(page.getByTestId('atlas-chain')).toContainText('费马定理');
  await expect(page.getByTestId('atlas-chain')).toContainText('矛盾');
  await expectGlyphs(page);
});

test('a question with neither example nor proof is unrecorded', async ({ page }) => {
  await page.goto(
    '/atlas?has=intermediate-value,continuous-ae&lacks=differentiable-ae,has-primitive,lebesgue-integrable',
  );
  await expect(page.getByTestId('atlas-answer')).toContainText('尚未收录');
  await page.getByRole('button', { name: '清除性质' }).click();
  await expect(page.getByTestId('atlas-item').first()).toBeVisible();
});

test('an entry is saved with a note, and re-opens at the same setting', async ({ page }) => {
  await page.goto('/atlas/cantor-function');
  await typeValue(page, 'n', '5');
  await page.getByTestId('save').click();
  await page.getByTestId('save-title').fill('阶梯');
  await page.getByTestId('save-note').fill('升幅全在零测集上');
  await page.getByTestId('save-confirm').click();
  await expect(page.getByTestId('save-confirm')).toBeHidden();
  await page.goto('/saved');
  await page.getByTestId('saved-item').click();
  await expectSpoken(page, 'readout-1', '总宽度，0.1317，精确');
  await shown(page, 'opened-note').click();
  await expect(page.getByText('升幅全在零测集上').filter({ visible: true })).toBeVisible();
});

test('an entry opens its module, which links back', async ({ page }) => {
  await page.goto('/atlas/weierstrass');
  await page.getByTestId('open-module').click();
  await expect(page).toHaveURL(/pathological/);
  await shown(page, 'related-weierstrass').click();
  await expect(page).toHaveURL(/atlas\/weierstrass/);
});

test('an unknown entry leads to the list', async ({ page }) => {
  await page.goto('/atlas/nothing');
  await page.getByRole('button', { name: '浏览反例图鉴' }).click();
  await expect(page.getByTestId('atlas-item').first()).toBeVisible();
});

const ENTRIES = readdirSync('lib/content/atlas/entries').map((file) => file.replace('.ts', ''));
const AT_A_TIME = 24;

for (let first = 0; first < ENTRIES.length; first += AT_A_TIME) {
  const ids = ENTRIES.slice(first, first + AT_A_TIME);
  test(`${ids[0]} to ${ids.at(-1)} have a figure, a summary, a proof and every glyph`, async ({
    page,
  }) => {
    test.slow();
    await keepPixels(page);
    await page.goto('/atlas');
    await shown(page, 'atlas-search').waitFor();
    for (const id of ids) {
      await test.step(id, async () => {
        await followLink(page, `/atlas/${id}`);
        const proof = shown(page, 'proof-1');
        await expect(proof).toHaveAttribute('aria-expanded', 'false');
        await proof.press('Enter');
        await expect(proof).toHaveAttribute('aria-expanded', 'true');
        await expect(shown(page, 'plot')).toHaveAccessibleName(/\p{Script=Han}{2}/u);
        expect(await wrongUntilFinished(page)).toEqual([]);
        await expectGlyphs(page);
      });
    }
  });
}
