import { openWith } from '@/tests/support/browser-storage';
import { expect, test } from '@/tests/support/journey';
import { experiments } from '@/tests/support/records';

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.clock.install({ time: 0 }));

/** Types as into a busy page, whose timers run only after the first keys have arrived. */
async function expectTypingReplacesText(field, ...waysIn) {
  const { clock, keyboard } = field.page();
  await field.click({ trial: true });
  await clock.pauseAt(3_600_000);
  for (const enter of waysIn) {
    await field.blur();
    await field[enter]();
    await keyboard.type('0.');
    await clock.runFor(50);
    await keyboard.type('75');
    await expect(field, enter).toHaveValue('0.75');
  }
}

test('a value typed at once is kept whole', async ({ page }) => {
  await page.goto('/pathological');
  await expectTypingReplacesText(page.getByTestId('value-a'), 'focus', 'click', 'tap');
});

test('a title typed at once is kept whole', async ({ page }) => {
  await page.goto('/measure');
  await page.getByTestId('save').click();
  await expectTypingReplacesText(page.getByTestId('save-title'), 'click');
});

test('a new name typed at once is kept whole', async ({ page }) => {
  await openWith(page, '/saved', { experiments: experiments(1) });
  await page.getByRole('button', { name: /^更多操作/ }).click();
  await page.getByRole('button', { name: '重命名', exact: true }).click();
  await expectTypingReplacesText(page.getByTestId('rename-title'), 'focus');
});
