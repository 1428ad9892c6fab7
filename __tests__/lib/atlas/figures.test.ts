import { atlas } from '@/lib/atlas/catalogue';
import { entryParams } from '@/lib/atlas/entry-params';
import type { Measure } from '@/lib/plot/captions';
import { scalesOf } from '@/lib/plot/frame';
import { layOut } from '@/lib/plot/layout';
import { viewportOf } from '@/lib/plot/viewport';
import { plain } from '@/lib/text/plain';
import { drawOnPhone } from '@/tests/bench/draw';

function figureOf(id: string, values = {}) {
  const { view } = atlas.find(id)!;
  return view.show({ ...entryParams(view).defaults, ...values }).figure;
}

/** The signed area under the outlines of the shaded regions, with heights passed through `seen`. */
function shadedArea(layers, seen = (y: number) => y): number {
  let area = 0;
  for (const { xs, ys } of layers.filter(({ kind }) => kind === 'polygons')) {
    for (let i = 0, j = xs.length - 1; i < xs.length; j = i++) {
      area += ((xs[i] - xs[j]) * (seen(ys[i]) + seen(ys[j]))) / 2;
    }
  }
  return area;
}

test.each([0.01, 0.05, 0.31, 0.99])(
  'the area drawn along the cut at %d is ±1/(1 + c²), read off its axes',
  (c) => {
    for (const [first, sign] of [
      ['y', 1],
      ['x', -1],
    ] as const) {
      const { layers } = drawOnPhone(figureOf('unequal-iterated-integrals', { first, c }));
      const [start, end, bottom, zero, top] = layers
        .filter(({ kind, text }) => kind === 'label' && /\d$/.test(plain(text)))
        .slice(-5);
      const unit = ((end.x - start.x) * (top.y - zero.y)) / Number(plain(top.text));
      const area = shadedArea(layers, (y) => Math.max(bottom.y, Math.min(y, top.y)));
      expect(area / unit).toBeCloseTo(sign / (1 + c * c), 3);
    }
  },
);

test.each([
  [0.25, 0.01],
  [4, 0.01],
  [0.25, 0.2],
  [4, 0.2],
])('the areas of 1/x in view differ by ln %d when δ is %d', (k, delta) => {
  const figure = figureOf('principal-value', { k, delta });
  const seen = (y: number) => Math.max(figure.y[0], Math.min(y, figure.y[1]));
  expect(shadedArea(drawOnPhone(figure).layers, seen)).toBeCloseTo(Math.log(k), 2);
});

test.each([
  ['partials-without-continuity', {}, 1],
  ['parabola-ridge', { path: 'parabola' }, 1],
  ['parabola-ridge', {}, 0],
])('%s with %j has %i hollow dots, for a limit that is not f(0, 0)', (id, values, count) => {
  const { layers } = drawOnPhone(figureOf(id, values));
  expect(layers.filter(({ hollow }) => hollow)).toHaveLength(count);
});

/** In ems, about as the bundled fonts set them. */
const widthOf = (letter: string) =>
  /\d/.test(letter)
    ? 0.5
    : ({ '.': 0.28, '−': 0.78, ' ': 0.25 }[letter] ?? (letter < '~' ? 0.6 : 1));

const measure: Measure = (text, { size }) => ({
  width: size * [...plain(text)].reduce((sum, letter) => sum + widthOf(letter), 0),
  ascent: 0.88 * size,
  descent: 0.24 * size,
});

describe.each([
  ['discontinuous-partials', {}],
  ['parabola-ridge', {}],
  ['partials-without-continuity', {}],
  ['root-of-product', {}],
  ['unequal-iterated-integrals', { c: 0.01 }],
  ['unequal-mixed-partials', {}],
])('in large text, every label of %s stays on its own side of its point', (id, values) => {
  test.each([
    [288, 200],
    [288, 300],
    [358, 290],
    [440, 220],
    [660, 640],
  ])('at %i × %i', (width, height) => {
    const figure = figureOf(id, values);
    const viewport = viewportOf(figure);
    const setting = { columns: 500, moving: false, pixelRatio: 1, textScale: 2, measure };
    const { captions, frame, view } = layOut(figure, { ...setting, width, height, viewport });
    const { toX, toY } = scalesOf(frame);
    const labels = figure.draw(view).layers.filter(({ kind }) => kind === 'label');
    const boxes = captions.map(({ text, style, x, y }) => {
      const { width, ascent, descent } = measure(text, style);
      return { left: x, right: x + width, top: y - ascent, bottom: y + descent };
    });
    const misplaced = labels.filter(({ x, y, side }, i) => {
      const a = boxes[i];
      const clear = {
        w: toX(x) - a.right,
        e: a.left - toX(x),
        n: toY(y) - a.bottom,
        s: a.top - toY(y),
      };
      const covers = (b) =>
        b !== a && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      return clear[side] < 2 || boxes.some(covers);
    });
    expect(captions).toHaveLength(labels.length);
    expect(misplaced.map(({ text }) => plain(text))).toEqual([]);
  });
});
