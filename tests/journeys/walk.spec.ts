import { shellText } from '@/lib/content/shell';
import { openWith } from '@/tests/support/browser-storage';
import { painted } from '@/tests/support/follow-link';
import { expect, test } from '@/tests/support/journey';
import { experiments } from '@/tests/support/records';
import { walker } from '@/tests/support/walk';

// RUNS=20 takes twenty walks, with the seeds from SEED on. A failure lists the steps that led to it.
const FIRST_SEED = Number(process.env.SEED ?? 1872);
const RUNS = Number(process.env.RUNS ?? 1);
const STEPS = 75;
const { crashed, loading, computing } = shellText;
const WORDS = { crashed, loading, computing };

test.use({ reducedMotion: 'reduce' });

/** Runs in the page. A WebGL canvas is cleared once shown, unless it is asked to keep its pixels. */
function keepPixels() {
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (kind, options) {
    return getContext.call(this, kind, { ...options, preserveDrawingBuffer: true });
  };
}

/** Runs in the page. Formulas are drawn, so their words are read from the spoken labels. */
function faultsOnScreen({ crashed, loading, computing }) {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());
  const isBlank = (plot) => {
    const canvas = plot.querySelector('canvas');
    if (!canvas?.width || !canvas.height) return true;
    const copy = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');
    copy.drawImage(canvas, 0, 0);
    const pixels = new Uint32Array(
      copy.getImageData(0, 0, canvas.width, canvas.height).data.buffer,
    );
    return pixels.every((pixel) => pixel === pixels[0]);
  };
  const labels = shown('[aria-label]').map((node) => node.ariaLabel);
  const lines = [
    ...document.body.innerText.split('\n'),
    ...shown('input').map((node) => node.value),
    ...labels,
    location.search,
  ];
  return [
    ...(shown('[role=heading]').length > 0 ? [] : ['an empty screen']),
    ...lines.filter((line) => line === crashed || /NaN|undefined|Infinity|\[object /.test(line)),
    ...labels.filter((label) => label === loading || label === computing),
    ...shown('[data-testid$=plot]')
      .filter(isBlank)
      .map((plot) => `a blank figure: ${plot.ariaLabel}`),
  ];
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
  test(`a random walk meets no crash, hang, blank figure or NaN (SEED=${seed})`, async ({
    page,
  }) => {
    test.slow();
    await page.addInitScript(keepPixels);
    // Listening keeps the file chooser from opening.
    page.on('filechooser', () => {});
    await openWith(page, '/saved', { experiments: experiments(3) });
    await page.getByTestId('saved-count').waitFor();

    const trail = [];
    const step = walker(page, seed, (line) => trail.push(line));
    try {
      while (trail.length < STEPS) {
        await step();
        const faults = () => painted(page).then(() => page.evaluate(faultsOnScreen, WORDS));
        await expect.poll(faults).toEqual([]);
      }
    } catch (cause) {
      throw new Error(`After these steps:\n${trail.join('\n')}`, { cause });
    }
  });
}
