import { expect, type Page } from '@playwright/test';

import { shellText } from '@/lib/content/shell';

import { painted } from './follow-link';

/** A WebGL canvas is cleared once shown, unless it is asked to keep its pixels. */
export function keepPixels(page: Page): Promise<unknown> {
  return page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, options) {
      return getContext.call(this, kind, { ...options, preserveDrawingBuffer: true });
    };
  });
}

interface Faults {
  /** What must never be shown, even for a moment. */
  wrong: string[];
  unfinished: string[];
}

/** Runs in the page. Formulas are drawn, so their words are read from the spoken labels. */
function inspect({ crashed, loading, computing }): Faults {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());

  /** Axes, grids and their labels are grey, and every series has a hue. */
  function hasSeries(plot): boolean {
    const canvas = plot.querySelector('canvas');
    if (!canvas?.width || !canvas.height) return false;
    const copy = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');
    copy.drawImage(canvas, 0, 0);
    const { data } = copy.getImageData(0, 0, canvas.width, canvas.height);
    for (let i = 0; i < data.length; i += 4) {
      // Rounding tints a pixel that is nearly clear.
      if (data[i + 3] < 30) continue;
      const rgb = data.subarray(i, i + 3);
      if (Math.max(...rgb) - Math.min(...rgb) > 50) return true;
    }
    return false;
  }

  const plots = shown('[data-testid$=plot], [role=img]:has(canvas)');
  /** What a figure says of itself, in its summary and its legend. */
  const wordsOf = (plot): string => plot.ariaLabel + plot.parentElement.textContent;
  // A few undefined points explain nothing; hundreds are a whole stretch.
  const nothingToDraw =
    shown('[role=alert][data-testid$=-error]').length > 0 ||
    plots.some((plot) => /改正输入后|有 \d{3,} 个点无定义/.test(wordsOf(plot)));
  const isBlank = (plot): boolean =>
    !nothingToDraw && !/没有图形|画不出来/.test(wordsOf(plot)) && !hasSeries(plot);

  const labels = shown('[aria-label]').map((node) => node.ariaLabel);
  const lines = [
    ...document.body.innerText.split('\n'),
    ...shown('input').map((node) => node.value),
    ...labels,
    location.search,
  ];
  return {
    wrong: lines.filter(
      (line) => line === crashed || /NaN|undefined|Infinity|\[object /.test(line),
    ),
    unfinished: [
      ...(shown('[role=heading]').length > 0 ? [] : ['an empty screen']),
      ...labels.filter((label) => label === loading || label === computing),
      ...plots.filter(isBlank).map((plot) => `a blank figure: ${plot.ariaLabel}`),
    ],
  };
}

/** What is wrong or unfinished on the screen. The page must have been given `keepPixels`. */
export async function screenFaults(page: Page): Promise<Faults> {
  const { crashed, loading, computing } = shellText;
  await painted(page);
  return page.evaluate(inspect, { crashed, loading, computing });
}

/** Waits until the screen is finished, and gives all that was wrong on it meanwhile. */
export async function wrongUntilFinished(page: Page): Promise<string[]> {
  const seen = new Set<string>();
  const look = async () => {
    const { wrong, unfinished } = await screenFaults(page);
    for (const line of wrong) seen.add(line);
    return unfinished;
  };
  await expect.poll(look).toEqual([]);
  return [...seen];
}
