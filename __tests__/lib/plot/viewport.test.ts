import fc from 'fast-check';

import type { Figure } from '@/lib/plot/figure';
import { fitView } from '@/lib/plot/frame';
import { describePlot } from '@/lib/plot/summary';
import { between, panned, span, viewportOf, zoomed } from '@/lib/plot/viewport';

const graph: Figure = {
  x: [0, 1],
  y: [0, 1],
  zoom: { minWidth: 1e-6, limits: [-2, 2] },
  summary: '图',
  draw: () => ({ layers: [] }),
};
const plane: Figure = { ...graph, plane: true, zoom: { minWidth: 1e-3 } };

test('zooming keeps the anchor in its place', () => {
  expect(zoomed(graph, viewportOf(graph), 4, { x: 0.25, y: 0 }).x).toEqual([0.1875, 0.4375]);
  expect(zoomed(plane, viewportOf(plane), 2, { x: 1, y: 1 })).toEqual({
    x: [0.5, 1],
    middle: 0.75,
  });
});

test('no run of zooms and pans leaves the limits or passes the least width', () => {
  const step = fc.tuple(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -50, max: 50 }));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let viewport = viewportOf(graph);
      for (const [power, shift] of steps) {
        viewport = panned(graph, zoomed(graph, viewport, 2 ** power), { x: shift / 10, y: 0 });
        expect(viewport.x[0]).toBeGreaterThanOrEqual(-2);
        expect(viewport.x[1]).toBeLessThanOrEqual(2);
        expect(span(viewport.x)).toBeGreaterThan(1e-6 - 1e-14);
      }
    }),
  );
});

test('halfway from width 1 to width 1e-6 the width is 1e-3, about the same point', () => {
  const home = viewportOf(graph);
  const { x } = between(home, zoomed(graph, home, 1e6, { x: 0.3, y: 0 }), 0.5);
  expect(span(x)).toBeCloseTo(1e-3, 12);
  expect((0.3 - x[0]) / span(x)).toBeCloseTo(0.3, 9);
});

test('a plane figure is fitted whole, at one scale', () => {
  const view = fitView(plane, viewportOf(plane), { left: 0, top: 0, right: 256, bottom: 128 });
  expect(view).toMatchObject({ x: [-0.5, 1.5], y: [0, 1] });
});

test('a screen reader hears the window once it has moved', () => {
  expect(describePlot(graph, viewportOf(graph))).toBe('图');
  expect(describePlot(graph, viewportOf(graph, [0.3, 0.300001]))).toContain('从 0.3 到 0.300001');
});

test('a zoom without an anchor closes in on the focus, unless that is out of view', () => {
  const figure = {
    x: [0, 1],
    y: [0, 1],
    zoom: { minWidth: 0.01, focus: { x: 0.25, y: 0 } },
  } as const;
  expect(zoomed(figure, { x: [0, 1], middle: 0 }, 2).x).toEqual([0.125, 0.625]);
  expect(zoomed(figure, { x: [0.5, 1], middle: 0 }, 2).x).toEqual([0.625, 0.875]);
});
