import { BANACH_STEPS } from '@/lib/records/banach-progress';
import { openWith } from '@/tests/support/browser-storage';
import { followLink, painted } from '@/tests/support/follow-link';
import { expect, test } from '@/tests/support/journey';
import { layoutFaults, setTextScale } from '@/tests/support/layout';
import { experiments } from '@/tests/support/records';

test.use({ reducedMotion: 'reduce' });

/** Every route, with the test id of what it shows last. */
const STOPS = [
  ['/pathological', 'copy-link'],
  ['/integral', 'copy-link'],
  ['/measure', 'copy-link'],
  ['/convergence', 'copy-link'],
  ['/fractal', 'copy-link'],
  ['/workbench?tool=diffquot', 'central-8'],
  ['/workbench?tool=darboux', 'upper-sampled'],
  ['/workbench?tool=volume', 'volume-1000'],
  ['/banach?step=1', 'word'],
  ['/banach?step=7', 'finish'],
  ['/atlas?q=cantor'],
  ['/atlas/cantor-function', 'copy-link'],
  ['/practice', 'deck-mixed'],
  ['/saved', 'saved-count'],
  ['/settings', 'delete-all'],
  ['/about'],
  ['/nowhere'],
  ['/', 'module-workbench'],
];

/** The atlas's strip of properties is meant to scroll, and a button beside it unfolds it. */
const INTENDED = 'scrolls sideways: “性质”';

for (const [width, height, scale] of [
  [320, 568, 1],
  [320, 568, 2],
  [844, 390, 1],
]) {
  test(`every route fits ${width}×${height} with text at ${100 * scale}%`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await setTextScale(page, scale);
    await openWith(page, '/saved', { experiments: experiments(2, { note: '笔记' }) });
    await page.getByTestId('saved-count').waitFor();
    const faults = async () => (await layoutFaults(page)).filter((fault) => fault !== INTENDED);
    for (const [link, last] of STOPS) {
      await followLink(page, link);
      const sign = last ? page.getByTestId(last) : page.locator('[role=heading]');
      await sign.filter({ visible: true }).first().waitFor();
      await painted(page);
      // Tables and keys fold once they have been measured.
      await expect.soft.poll(faults, link).toEqual([]);
    }
  });
}

test('long values, an error and a sheet fit 320×568 with text at 200%', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 2);
  const expectFit = () => expect.poll(() => layoutFaults(page)).toEqual([]);

  await page.goto('/convergence?sequence=typed&expr=log(x)&x=sqrt(2)/2');
  await page.getByTestId('expr-error').waitFor();
  await expectFit();

  await followLink(page, '/integral?fn=dirichlet&a=-1e9&b=0.123456');
  await expect(page.getByTestId('upper')).toHaveText('1000000000.123456');
  await expectFit();

  await followLink(page, '/workbench?expr=exp(x)&x0=2000');
  await expect(page.getByTestId('probe-value')).toContainText('≥');
  await expectFit();

  await page.goto('/workbench?expr=x*x*x&x0=1000000.5&hList=0.01');
  // The central quotient of x³ is 3x² + h².
  await expect(page.getByTestId('central-1')).toHaveText('3000003000000.7501');
  await expectFit();

  await page.getByTestId('quotients').getByRole('button').last().click();
  await page.getByRole('dialog').waitFor();
  await expectFit();
});

test('a negative cell stands too far from its neighbour to read as a subtraction', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/workbench?tool=diffquot');
  await expect(page.getByTestId('backward-8')).toHaveText('−1.99999999');
  const inkInEms = (testID) =>
    page.getByTestId(testID).evaluate((node) => {
      const range = new Range();
      range.selectNodeContents(node);
      const { left, right } = range.getBoundingClientRect();
      const em = parseFloat(getComputedStyle(node).fontSize);
      return { left: left / em, right: right / em };
    });
  const gap = async () => (await inkInEms('backward-8')).left - (await inkInEms('forward-8')).right;
  // Three times TeX's space around a binary minus.
  await expect.poll(gap).toBeGreaterThan(3 * (4 / 18));
});

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a title at 200% breaks between its terms', async ({ page }) => {
    await setTextScale(page, 2);
    await page.goto('/measure');
    const [verb, term] = ['属于', '康托尔集'].map((words) =>
      page.getByTestId('membership').getByText(words, { exact: true }),
    );
    const [first, second] = [await verb.boundingBox(), await term.boundingBox()];
    expect(second.height).toBe(first.height);
  });

  test('two tiles keep their values on one line when only one name wraps', async ({ page }) => {
    await page.goto('/workbench?tool=darboux');
    const top = async (testID) => (await page.getByTestId(testID).boundingBox()).y;
    await expect.poll(async () => (await top('gap')) - (await top('lebesgue'))).toBe(0);
  });

  test('the maths keys share columns at 200%', async ({ page }) => {
    await setTextScale(page, 2);
    await page.goto('/workbench');
    const keys = page.getByRole('toolbar').getByRole('button');
    const columns = () =>
      keys.evaluateAll((nodes) => new Set(nodes.map((node) => node.offsetLeft)).size);
    await expect.poll(columns).toBe(3);
  });

  test('each Banach–Tarski page opens on its title and whole figure at 200%', async ({ page }) => {
    await setTextScale(page, 2);
    for (let step = 0; step < BANACH_STEPS; step++) {
      await page.goto(`/banach?step=${step}`);
      await expect(page.getByTestId('step-title')).toBeInViewport({ ratio: 1 });
      await expect(page.getByTestId(/^(plot|schematic-)/).first()).toBeInViewport({ ratio: 1 });
    }
  });
});

test('the audit finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <body style="height: 100vh; white-space: nowrap">
      <p style="width: 20px; overflow: hidden">clipped</p>
      <p style="margin-left: 370px">outside</p>
      <p style="width: 20px; background: grey">spilt</p>
      <p style="width: 30px; white-space: normal; word-break: break-all">3.14159</p>
      <div role="math" aria-label="tiny"><svg width="8" viewBox="0 0 1000 1000"><path d="M0 0h900v900z" /></svg></div>
      <p>under</p><p style="margin-top: -2em">over</p>
      <div aria-label="strip" style="overflow: auto"><div style="width: 999px; height: 9px"></div></div>
      <input aria-label="field" value="a long, long value" style="width: 44px; height: 44px" />
      <button style="width: 60px; height: 30px">small</button>
      <button style="width: 60px; height: 44px">fine</button>
    </body>`);
  expect(await layoutFaults(page)).toEqual([
    'formula shrunk to 8.0: “tiny”',
    'number on two lines: “3.14159”',
    'cut off: “clipped”',
    'cut off: “outside”',
    'spills out of its box: “spilt”',
    'overlap: “under” and “over”',
    'touch area of 60×30: “small”',
    'scrolls sideways: “strip”',
    'field too small for its text: “field”',
  ]);
});
