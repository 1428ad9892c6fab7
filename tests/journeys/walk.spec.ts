import { openWith } from '@/tests/support/browser-storage';
import { expect, test } from '@/tests/support/journey';
import { experiments } from '@/tests/support/records';
import { keepPixels, screenFaults, wrongUntilFinished } from '@/tests/support/screen-faults';
import { walker } from '@/tests/support/walk';

// RUNS=20 takes twenty walks, with the seeds from SEED on. A failure lists the steps that led to it.
const FIRST_SEED = Number(process.env.SEED ?? 1872);
const RUNS = Number(process.env.RUNS ?? 1);
const STEPS = 75;

test.use({ reducedMotion: 'reduce' });

for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
  test(`a random walk meets no crash, hang, blank figure or NaN (SEED=${seed})`, async ({
    page,
  }) => {
    test.slow();
    await keepPixels(page);
    // Listening keeps the file chooser from opening.
    page.on('filechooser', () => {});
    await openWith(page, '/saved', { experiments: experiments(3) });
    await page.getByTestId('saved-count').waitFor();

    const trail = [];
    const step = walker(page, seed, (line) => trail.push(line));
    try {
      while (trail.length < STEPS) {
        await step();
        expect(await wrongUntilFinished(page)).toEqual([]);
      }
    } catch (cause) {
      throw new Error(`After these steps:\n${trail.join('\n')}`, { cause });
    }
  });
}

test('a figure with only its axes is blank, unless the screen says why', async ({ page }) => {
  await keepPixels(page);
  await page.goto('/workbench?tool=darboux&expr=ln(-1-x^2)');
  const reason = page.getByText(/有 \d+ 个点无定义/);
  await reason.waitFor();
  expect(await wrongUntilFinished(page)).toEqual([]);
  await reason.evaluate((node) => node.remove());
  const { unfinished } = await screenFaults(page);
  expect(unfinished).toEqual([expect.stringMatching(/^a blank figure/)]);
});
