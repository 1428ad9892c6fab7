import { candidates } from '@/lib/content/practice/candidates';
import { statements } from '@/lib/practice/bank';
import { plain } from '@/lib/text/plain';
import { openWith } from '@/tests/support/browser-storage';
import { expect, expectGlyphs, test } from '@/tests/support/journey';

async function answer(page, rightly) {
  const shown = page.getByTestId('statement');
  const words = (await shown.getAttribute('aria-label')) ?? (await shown.textContent());
  const { isTrue, pair } = statements.find(({ text }) => plain(text) === words);
  await page.getByTestId(`answer-${isTrue === rightly}`).click();
  if (!isTrue) {
    await expect(page.getByTestId('candidate')).toHaveCount(4);
    await page
      .getByRole('button', { name: plain(candidates[pair.counterexample]), exact: true })
      .click();
  }
  await expect(page.getByTestId('answer-reason')).toBeVisible();
  await expectGlyphs(page);
}

test('a whole round, whose one mistake stays in the book until answered rightly twice', async ({
  page,
}) => {
  await page.addInitScript(
    '{ let s = 1872; Math.random = () => (s = (s * 48271) % 2147483647) / 2147483647; }',
  );
  await page.goto('/');
  await page.getByTestId('open-practice').click();
  await page.getByTestId('deck-mixed').click();
  for (let i = 0; i < 10; i++) {
    await answer(page, i !== 3);
    await page.getByTestId('next-question').click();
  }
  await expect(page.getByTestId('score')).toHaveText('答对 9 题，共 10 题');
  await page.reload();
  for (const owed of [2, 1]) {
    await expect(page.getByText(`再答对 ${owed} 次移出`)).toBeVisible();
    await page.getByTestId('deck-mistakes').click();
    await answer(page, true);
    await page.getByTestId('next-question').click();
    await page.getByTestId('practice-menu').click();
  }
  await expect(page.getByText('答错的命题会收在这里')).toBeVisible();
});

test('a counterexample opens in the atlas, and the round waits', async ({ page }) => {
  await openWith(page, '/practice', {
    practiceProgress: { 'zero-derivative/false': { seen: 1, right: 0, owed: 2, updatedAt: 1 } },
  });
  await page.getByTestId('deck-mistakes').click();
  await answer(page, true);
  await page.getByTestId('open-counterexample').click();
  await expect(page.getByRole('heading', { name: '康托尔函数' })).toBeVisible();
  await page.getByRole('button', { name: '返回' }).click();
  await expect(page.getByTestId('answer-reason')).toBeVisible();
});
