import { stageText } from '@/lib/content/fractal/figures';
import type { Cover } from '@/lib/math/box-count';
import {
  eachPiece,
  FRACTALS,
  latticeSpan,
  ROOT_3,
  type PieceVisitor,
  type Shape,
} from '@/lib/math/fractals';
import type { Figure, Layer, LegendItem, Scene, View } from '@/lib/plot/figure';
import { fractionTicks } from '@/lib/plot/fraction-ticks';

/** In points. Splitting a shorter piece would move nothing by as much as a point. */
const SHORTEST_SPLIT = 3;
/** In points. Triangles this small come in thousands. */
const TINY = 6;
/** In points. A finer grid would be a grey wash. */
const FINEST_GRID = 4;
/** In points. A smaller box would fade away, or hide under the stroke of the curve. */
const LEAST_BOX: Record<Shape, number> = { cantor: 0.5, koch: 3, sierpinski: 0 };
/** The Cantor set lies on a line, so it is drawn as bars across boxes of height 1. */
const BAR = [0.35, 0.65] as const;

/** A point of each limit, away from the edges, about which the figure repeats as it is magnified. */
const FOCUS = {
  cantor: { x: 1 / 4, y: 0 },
  koch: { x: 5 / 14, y: ROOT_3 / 14 },
  sierpinski: { x: 3 / 7, y: (2 * ROOT_3) / 7 },
};

/** The part of a stage that is in view, no finer than the view can show. */
export function stageLayer(shape: Shape, level: number, view: View): Layer {
  const { base, height } = FRACTALS[shape];
  let shown = 0;
  let side = view.width / (view.x[1] - view.x[0]);
  for (; shown < level && side >= SHORTEST_SPLIT; side /= base) shown++;
  // Three triangles are also one with a hole, which has a third fewer corners.
  const holed = shape === 'sierpinski' && shown > 0 && side < TINY;
  if (holed) shown--;

  const dx = 1 / latticeSpan(shape, shown);
  const dy = ROOT_3 * dx;
  const [left, right] = view.x;
  const [bottom, top] = view.y;
  const inView: PieceVisitor<boolean> = (x0, v0, x1, v1) => {
    // All that grows from a piece is within `height` times its length of it.
    const reach = height * (Math.abs(x1 - x0) + Math.abs(v1 - v0)) * dx;
    return (
      Math.max(x0, x1) * dx + reach >= left &&
      Math.min(x0, x1) * dx - reach <= right &&
      Math.max(v0, v1) * dy + reach >= bottom &&
      Math.min(v0, v1) * dy - reach <= top
    );
  };
  const each = (visit: PieceVisitor): void => eachPiece(shape, shown, visit, inView);

  if (shape === 'cantor') {
    const corners: number[] = [];
    each((x0, _, x1) => corners.push(x0 * dx, BAR[0], x1 * dx, BAR[1]));
    return { kind: 'rects', corners, color: 's1', opacity: 1, minWidth: 0.5 };
  }

  const xs: number[] = [];
  const ys: number[] = [];
  if (shape === 'sierpinski') {
    each((x0, v, x1) => {
      xs.push(x0 * dx, x1 * dx, (x0 + 1) * dx, NaN);
      ys.push(v * dy, v * dy, (v + 1) * dy, NaN);
      if (!holed) return;
      xs.push((x0 + 1) * dx, (x0 + 0.5) * dx, (x0 + 1.5) * dx, NaN);
      ys.push(v * dy, (v + 0.5) * dy, (v + 0.5) * dy, NaN);
    });
    return { kind: 'polygons', xs, ys, color: 's1', opacity: 1 };
  }

  let [penX, penV] = [NaN, NaN];
  each((x0, v0, x1, v1) => {
    if (x0 !== penX || v0 !== penV) {
      xs.push(NaN, x0 * dx);
      ys.push(NaN, v0 * dy);
    }
    xs.push(x1 * dx);
    ys.push(v1 * dy);
    penX = x1;
    penV = v1;
  });
  // The first stages run along the axis, and must stand out from it.
  return { kind: 'line', xs, ys, color: 's1', width: Math.max(1.25, 3 - 0.6 * level) };
}

/** The counted boxes that are in view, and their grid where it can be made out. */
function coverScene(shape: Shape, { across, runs }: Cover, view: View): Scene {
  const plane = shape !== 'cantor';
  const [left, right] = view.x;
  const [bottom, top] = plane ? view.y : [0, 1];
  const rowHeight = plane ? 1 / across : 1;
  const side = view.width / (right - left) / across;
  const grow = Math.max(0, LEAST_BOX[shape] / side - 1) / across / 2;

  const corners: number[] = [];
  for (let r = 0; r < runs.length; r += 3) {
    const y = runs[r] * rowHeight;
    const from = runs[r + 1] / across;
    const to = runs[r + 2] / across;
    if (to >= left && from <= right && y + rowHeight >= bottom && y <= top) {
      corners.push(from - grow, y - grow, to + grow, y + rowHeight + grow);
    }
  }

  const ends: number[] = [];
  const ruled = side >= FINEST_GRID;
  if (ruled) {
    for (let i = Math.ceil(left * across); i / across <= right; i++) {
      ends.push(i / across, bottom, i / across, top);
    }
    for (let j = Math.ceil(bottom / rowHeight); j * rowHeight <= top; j++) {
      ends.push(left, j * rowHeight, right, j * rowHeight);
    }
  }
  return {
    layers: [
      { kind: 'rects', corners, color: 's2', opacity: ruled ? 0.22 : plane ? 0.45 : 0.8 },
      { kind: 'segments', ends, color: 'outline', opacity: 0.35, width: 0.5 },
    ],
    legend: [
      { mark: ruled ? 'area' : 'block', color: 's2', label: stageText.boxes(across) },
      ...(grow > 0 ? [{ mark: 'none', color: 'ink3', label: stageText.widened } as const] : []),
    ],
  };
}

/** One stage of a construction, over the boxes that cover it if there are any. */
export function stageFigure(shape: Shape, level: number, cover?: Cover): Figure {
  const { base, height } = FRACTALS[shape];
  const plane = shape !== 'cantor';
  // Room for the coarsest boxes, so that choosing finer ones leaves the zoom as it is.
  const parts = cover?.across === 1 ? 1 : base;
  const top = cover ? Math.ceil(height * parts) / parts : height;
  const tickBase = cover && cover.across % 3 === 0 ? 3 : base;

  const key: LegendItem = {
    mark: shape === 'koch' ? 'line' : 'block',
    color: 's1',
    label: stageText.stage(shape, level),
  };

  return {
    x: [0, 1],
    y: plane ? [0, top] : cover ? [-0.4, 1.4] : [0, 1],
    plane,
    axes: 'x',
    zoom: { minWidth: base ** -8, focus: FOCUS[shape] },
    summary: stageText.summary(shape, level, cover?.count),
    draw(view) {
      const { layers = [], legend = [] } = cover ? coverScene(shape, cover, view) : {};
      return {
        layers: [...layers, stageLayer(shape, level, view)],
        legend: [key, ...legend],
        xTicks: fractionTicks(view, tickBase),
      };
    },
  };
}
