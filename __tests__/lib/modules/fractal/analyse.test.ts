import { SHAPES } from '@/lib/math/fractals';
import { formatQuantity } from '@/lib/math/format';
import { integers } from '@/lib/math/numbers';
import { analyse, SEGMENT_BUDGET } from '@/lib/modules/fractal/analyse';
import { fractalParams, MAX_LEVEL, type FractalParams } from '@/lib/modules/fractal/params';
import { stageFigure, stageLayer } from '@/lib/modules/fractal/stage-figure';
import { fitView } from '@/lib/plot/frame';
import { span, viewportOf, zoomed } from '@/lib/plot/viewport';
import type { Layer, View } from '@/lib/plot/figure';
import { plain } from '@/lib/text/plain';
import { drawOnPhone } from '@/tests/bench/draw';

const at = (patch: Partial<FractalParams>) =>
  analyse(fractalParams.change(fractalParams.defaults, patch));
const wall: View = { x: [0, 1], y: [0, 1], width: 8000, height: 8000, columns: 500, moving: false };

function vertices(layer: Layer): number[][] {
  if (!('ys' in layer)) return [];
  return Array.from(layer.xs, (x, i) => [x, layer.ys[i]]).filter(([x]) => !Number.isNaN(x));
}

function segmentsIn(layer: Layer): number {
  if (layer.kind === 'rects') return layer.corners.length / 4;
  return layer.kind === 'segments' ? layer.ends.length / 4 : vertices(layer).length;
}

test.each([
  ['cantor', '0.6309'],
  ['koch', '1.2619'],
  ['sierpinski', '1.5850'],
] as const)('%s has dimension %s', (shape, digits) => {
  expect(formatQuantity(at({ shape }).dimension, { decimals: 4 }).spoken).toBe(digits);
});

test('the slope between two rows is the logarithm of their ratio', () => {
  const { rows } = at({ shape: 'sierpinski', level: 7, grid: 2 });
  expect(rows[0].step).toBeNull();
  expect(rows[7].step).toMatchObject({ value: expect.closeTo(Math.log2(3228 / 1076), 12) });
});

test('the first level with three sizes of box is the first with a slope', () => {
  expect(at({ shape: 'koch', level: 1 }).levelForFit).toBe(2);
  expect(at({ shape: 'sierpinski', level: 3 }).levelForFit).toBe(4);
});

test('Koch stops at level 6 and has only the grid of thirds', () => {
  const { params, remarks } = fractalParams.fromQuery({ shape: 'koch', level: '8', grid: '2' });
  expect(params).toMatchObject({ level: 6, grid: 3 });
  expect(remarks.map(({ name }) => name)).toEqual(['level', 'grid']);
});

test('Koch at level 5 is within √3/1458 of the limit', () => {
  expect(at({ shape: 'koch', level: 5 }).distance).toMatchObject({
    upper: expect.closeTo(Math.sqrt(3) / 1458, 15),
  });
});

test('finer boxes lower the drawn Sierpiński level, and the counts keep the chosen one', () => {
  expect(at({ shape: 'sierpinski', level: 8, k: 3 }).drawnLevel).toBe(8);
  expect(at({ shape: 'sierpinski', level: 8, k: 5 })).toMatchObject({
    drawnLevel: 7,
    chosen: { cover: { count: 8843 } },
  });
});

test.each(SHAPES)('%s stays within the budget on any screen, grid lines included', (shape) => {
  for (const grid of [2, 3] as const) {
    for (const k of integers(0, 8)) {
      const { drawnLevel, chosen } = at({ shape, level: MAX_LEVEL[shape], grid, k });
      const { layers } = stageFigure(shape, drawnLevel, chosen.cover).draw(wall);
      expect(layers.reduce((sum, layer) => sum + segmentsIn(layer), 0)).toBeLessThanOrEqual(
        SEGMENT_BUDGET,
      );
    }
  }
});

test.each(['koch', 'sierpinski'] as const)(
  'zooming into %s drops only what is out of view',
  (shape) => {
    const inside = ([x, y]: number[]) => x > 0.3 && x < 0.4 && y > 0.1 && y < 0.2;
    const whole = vertices(stageLayer(shape, 6, wall));
    const part = vertices(stageLayer(shape, 6, { ...wall, x: [0.3, 0.4], y: [0.1, 0.2] }));
    expect(part.filter(inside).length).toBeGreaterThan(10);
    expect(part.filter(inside)).toEqual(whole.filter(inside));
    expect(part.length).toBeLessThan(whole.length / 5);
  },
);

test.each(['koch', 'sierpinski'] as const)(
  'the zoom buttons close in on a point of %s',
  (shape) => {
    const { x, y } = stageFigure(shape, 0).zoom!.focus!;
    const distances = vertices(stageLayer(shape, MAX_LEVEL[shape], wall)).map(([u, v]) =>
      Math.hypot(u - x, v - y),
    );
    expect(Math.min(...distances)).toBeLessThan(1 / 256);
  },
);

test.each([8000, 300])('stage 7 of the triangle has its true area in a view %i wide', (width) => {
  const corners = vertices(stageLayer('sierpinski', 7, { ...wall, width, height: width }));
  let area = 0;
  for (let i = 0; i < corners.length; i += 3) {
    const [[ax, ay], [bx, by], [cx, cy]] = corners.slice(i, i + 3);
    area += ((bx - ax) * (cy - ay) - (cx - ax) * (by - ay)) / 2;
  }
  expect(area).toBeCloseTo((Math.sqrt(3) / 4) * 0.75 ** 7, 12);
});

test('the Koch curve stands on the axis, and a pinched point keeps its place', () => {
  const figure = stageFigure('koch', 3);
  const heights = (viewport) =>
    fitView(figure, viewport, { left: 0, top: 0, right: 300, bottom: 240 }).y;
  const summit = { x: 1 / 2, y: Math.sqrt(3) / 6 };
  const before = heights(viewportOf(figure));
  const after = heights(zoomed(figure, viewportOf(figure), 9, summit));
  expect(before[0]).toBeCloseTo(0, 12);
  expect((summit.y - after[0]) / span(after)).toBeCloseTo(summit.y / span(before), 12);
});

test.each([
  ['cantor', 8, 0.5],
  ['koch', 6, 2.5],
] as const)(
  'the finest boxes of %s are widened to be seen, and only then called so',
  (shape, k, least) => {
    const figure = stageFigure(shape, k, at({ shape, level: k, k }).chosen.cover);
    const narrowest = ({ layers: [{ corners }] }) =>
      Math.min(
        ...integers(0, corners.length / 4 - 1).map((i) => corners[4 * i + 2] - corners[4 * i]),
      );
    const far = figure.draw({ ...wall, width: 340 });
    expect(narrowest(far) * 340).toBeGreaterThan(least - 1e-9);
    expect(plain(far.legend.at(-1).label)).toContain('已加宽');
    const near = figure.draw(wall);
    expect(narrowest(near)).toBeCloseTo(3 ** -k, 12);
    expect(plain(near.legend.at(-1).label)).not.toContain('已加宽');
  },
);

test('stage 0 of the Koch curve is far thicker than the axis that it lies on', () => {
  expect(drawOnPhone(stageFigure('koch', 0)).layers[0].width).toBeGreaterThan(2);
});
