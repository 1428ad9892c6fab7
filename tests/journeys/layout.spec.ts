import { BANACH_STEPS } from '@/lib/records/banach-progress';
import { openWith } from '@/tests/support/browser-storage';
import { followLink, painted } from '@/tests/support/follow-link';
import { button, expect, test, typeValue } from '@/tests/support/journey';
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

async function emsBetween(first, second) {
  const inkInEms = (node) => {
    const range = new Range();
    range.selectNodeContents(node);
    const { left, right } = range.getBoundingClientRect();
    const em = parseFloat(getComputedStyle(node).fontSize);
    return { left: left / em, right: right / em };
  };
  return (await second.evaluate(inkInEms)).left - (await first.evaluate(inkInEms)).right;
}

const topOf = async (locator) => (await locator.boundingBox()).y;

test('a negative cell stands too far from its neighbour to read as a subtraction', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/workbench?tool=diffquot');
  await expect(page.getByTestId('backward-8')).toHaveText('−1.99999999');
  const gap = () => emsBetween(page.getByTestId('forward-8'), page.getByTestId('backward-8'));
  // Three times TeX's space around a binary minus.
  await expect.poll(gap).toBeGreaterThan(3 * (4 / 18));
});

test('the quotient tables open unfolded on an ordinary phone', async ({ page }) => {
  for (const link of ['/pathological', '/workbench?tool=diffquot']) {
    await page.goto(link);
    const row = page.getByTestId('forward-1').locator('..');
    await expect(row.getByTestId('central-1')).toBeVisible();
  }
});

for (const [link, name, neighbour] of [
  ['/pathological', 'probeX', 'value-kMax'],
  ['/pathological', 'kMax', 'value-probeX'],
  ['/integral', 'a', 'value-b'],
  ['/measure', 'level', 'fat'],
  ['/convergence', 'n', 'value-p'],
]) {
  test(`a refused ${name} on ${link} is outlined and stays level with its neighbour`, async ({
    page,
  }) => {
    await page.goto(link);
    const field = page.getByTestId(`value-${name}`);
    await typeValue(page, name, 'abc');
    const red = await page
      .getByText(/“abc”无法识别/)
      .evaluate((node) => getComputedStyle(node).color);
    const borders = await field.evaluate(({ parentElement: box }) =>
      [box, ...box.children].map((node) => getComputedStyle(node).border),
    );
    expect(borders).toContain(`2px solid ${red}`);
    expect(await topOf(field)).toBeCloseTo(await topOf(page.getByTestId(neighbour)), 0);
  });
}

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a level and its fraction do not read as a mixed number at 200%', async ({ page }) => {
    await setTextScale(page, 2);
    await page.goto('/fractal?shape=cantor&level=8&k=8');
    const cells = page.getByRole('radio').filter({ hasText: '1/6561' }).getByRole('math');
    await expect.poll(() => emsBetween(cells.nth(0), cells.nth(1))).toBeGreaterThan(0.8);
  });

  test('the reason for refusing a long title or note is in view at 200%', async ({ page }) => {
    async function expectRefusal(field, length, confirm, reason) {
      await page.getByTestId(field).fill('长'.repeat(length));
      await page.getByTestId(confirm).click();
      await expect(page.getByText(reason)).toBeInViewport({ ratio: 1 });
      await expect(page.getByTestId(field)).toHaveValue('长'.repeat(length));
    }
    await setTextScale(page, 2);
    await openWith(page, '/saved', { experiments: experiments(1) });
    await page.getByRole('button', { name: /更多/ }).click();
    await button(page, '重命名').click();
    await expectRefusal('rename-title', 61, 'rename-confirm', '标题最多 60 个字符');

    await page.goto('/pathological');
    await page.getByTestId('save').click();
    await expectRefusal('save-note', 2001, 'save-confirm', '笔记最多 2000 个字符');
    await expectRefusal('save-title', 61, 'save-confirm', '标题最多 60 个字符');
  });

  test('a long formula takes more lines at 200%, and is still spoken as one', async ({ page }) => {
    await setTextScale(page, 2);
    await page.goto('/banach?step=2');
    const formula = page.getByLabel('F=P_1⊔aP_2=P_3⊔bP_4', { exact: true });
    await expect(formula.locator('svg')).toHaveCount(2);
    const size = await formula
      .locator('path')
      .first()
      .evaluate((path) => 1000 * path.getScreenCTM().a);
    expect(size).toBeGreaterThanOrEqual(32);
  });

  test('playing and the guided zooms bring the figure back into view', async ({ page }) => {
    await setTextScale(page, 2);
    await page.goto('/pathological');
    for (const testID of ['zoom-probe', 'zoom-newest', 'play']) {
      await page.getByTestId(testID).click();
      await expect(page.getByTestId('plot').first()).toBeInViewport({ ratio: 1 });
    }
  });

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
    const top = (testID) => topOf(page.getByTestId(testID));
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
