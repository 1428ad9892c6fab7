import fc from 'fast-check';

import type { Measure } from '@/lib/plot/captions';
import type { Figure, Range, Scene, Ticks } from '@/lib/plot/figure';
import { layOut } from '@/lib/plot/layout';
import { layOutSlide, SLIDE, slideFileName } from '@/lib/plot/slide';
import { chooseTicks } from '@/lib/plot/ticks';
import { viewportOf } from '@/lib/plot/viewport';
import { toRich, type Copy } from '@/lib/text/rich';

const written = (copy: Copy): string =>
  toRich(copy)
    .map((span) =>
      span.kind === 'tex' ? span.tex : span.text + ('raised' in span ? `^${span.raised}` : ''),
    )
    .join('');
const measure: Measure = (text) => ({ width: 6 * written(text).length, ascent: 10, descent: 2 });

function figureOf(x: Range, scene: Partial<Scene> = {}): Figure {
  return { x, y: [0, 1], summary: '', draw: () => ({ layers: [], ...scene }) };
}

function laidOut(figure: Figure, width = 288, window = figure.x) {
  const viewport = viewportOf(figure, window);
  return layOut(figure, {
    width,
    height: 200,
    viewport,
    columns: 200,
    moving: false,
    pixelRatio: 2,
    measure,
  });
}

const ticksOf = (range: Range, ticks: Ticks = 'auto') =>
  chooseTicks(ticks, {
    range,
    length: 300,
    spacing: 56,
    extent: (label) => 6 * written(label).length + 16,
  });

test.each<[Range, Ticks, string]>([
  [[0, 1], 'auto', '0 0.2 0.4 0.6 0.8 1.0'],
  [[0.3, 0.300001], 'auto', '0.3000000 0.3000005 0.3000010'],
  [[-5e-7, 5e-7], 'auto', '−5×10^−7 0 5×10^−7'],
  [[0, 2], 'integers', '0 1 2'],
  [[-2, 1], 'powers', '10^−2 10^−1 10^0 10^1'],
])('the ticks of %j (%s) are %s', (range, ticks, labels) => {
  expect(ticksOf(range, ticks).map(({ label }) => written(label))).toEqual(labels.split(' '));
});

const windows = fc
  .tuple(fc.integer({ min: -2e8, max: 2e8 }), fc.integer({ min: -600, max: 900 }))
  .map(([from, power]): Range => [from / 1e8, from / 1e8 + 10 ** (power / 100)]);

test('every tick stands at exactly the number that it shows', () => {
  fc.assert(
    fc.property(windows, (x) => {
      for (const { at, label } of ticksOf(x)) {
        expect(Number(written(label).replace(/−/g, '-').replace('×10^', 'e'))).toBe(at);
      }
    }),
  );
});

test('on the narrowest phone any window has two labels or more, apart and uncut', () => {
  fc.assert(
    fc.property(windows, (x) => {
      const { captions, frame } = laidOut(figureOf(x));
      const labels = captions.filter(({ y }) => y > frame.bottom + 10);
      expect(labels.length).toBeGreaterThanOrEqual(2);
      let end = 0;
      for (const label of labels) {
        expect(label.x).toBeGreaterThanOrEqual(end);
        end = label.x + measure(label.text, label.style).width;
      }
      expect(end).toBeLessThanOrEqual(288);
    }),
    { numRuns: 2000 },
  );
});

test.each<Range>([
  [3, 3],
  [0, Infinity],
  [NaN, NaN],
  [-1e308, 1e308],
  [0, 1.7e308],
  [0, 5e-324],
  [1, 1 + 2 ** -52],
])('heights from %d to %d still give a plot', (...y) => {
  for (const { x, y: at } of laidOut(figureOf([0, 1], { y })).captions) {
    expect(Number.isFinite(x + at)).toBe(true);
  }
});

test('labels stay inside the canvas, step aside for each other, and leave with their point', () => {
  const label = (text: string, x: number, y: number) =>
    ({ kind: 'label', text, x, y, color: 's2' }) as const;
  const layers = [
    label('corner', 1, 1),
    label('one', 0.5, 0.5),
    label('two', 0.5, 0.5),
    label('gone', 2, 0),
  ];
  const placed = laidOut(figureOf([0, 1], { layers })).captions.filter(
    ({ color }) => color === 's2',
  );
  const [corner, one, two] = placed;
  expect(placed).toHaveLength(3);
  expect(corner).toMatchObject({ x: 288 - 36, y: 10 });
  expect(two.x + 18).toBeLessThan(one.x);
});

test('a slide is 16:9, and wraps a long expression without losing a character', () => {
  const formula = 'sin(x)+'.repeat(40);
  const blocks = layOutSlide(
    { figure: figureOf([0, 1]), title: '工作台', formula, parameters: '' },
    measure,
  );
  const lines = blocks[2].captions.map(({ text }) => written(text));
  expect(lines.join('')).toBe(formula);
  expect(6 * lines[0].length).toBeLessThanOrEqual(SLIDE.width - 2 * SLIDE.margin);
  expect(blocks.reduce((sum, { height }) => sum + height, 2 * SLIDE.margin)).toBe(
    (SLIDE.width * 9) / 16,
  );
});

test('a file name keeps only the words of the title', () => {
  expect(slideFileName('x sin(1/x) 的图像')).toBe('反例镜-x-sin-1-x-的图像.png');
});

test.each([
  [[0.4, 0.6], { minWidth: 0.1 }, false],
  [[0.6, 0.8], { minWidth: 0.1 }, true],
  [[0.6, 0.8], undefined, false],
])('a dot at 1/2 in the window %j, with the zoom %j, is astray: %p', (window, zoom, astray) => {
  const dot = figureOf([0, 1], { layers: [{ kind: 'dots', xs: [0.5], ys: [0.5], color: 's1' }] });
  expect(laidOut({ ...dot, zoom }, 288, window).notes.astray).toBe(astray);
});
