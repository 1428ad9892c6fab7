import type { Figure, Layer, LegendItem } from './figure';
import { drawableHeights, fitView, type Frame, type Size } from './frame';
import { shapesOf, type Shape } from './shapes';
import { viewportOf, type Point } from './viewport';

const PIXEL = 0.5;
/** The share of their usual weight that lines and dots keep in a thumbnail. */
const WEIGHT = 0.6;

function lightened(shape: Shape): Shape {
  return {
    ...shape,
    stroke: shape.stroke && { ...shape.stroke, width: shape.stroke.width * WEIGHT },
    trace: (pen) =>
      shape.trace({ ...pen, addCircle: (x, y, r) => pen.addCircle(x, y, r * WEIGHT) }),
  };
}

/** A figure's opening view without axes or labels. */
export function thumbnailShapes(figure: Figure, { width, height }: Size): Shape[] {
  const margin = Math.min(width, height) / 10;
  const area = { left: margin, top: margin, right: width - margin, bottom: height - margin };
  const view = fitView({ ...figure, axes: 'none' }, viewportOf(figure), area);
  const scene = figure.draw({ ...view, columns: Math.ceil(view.width / PIXEL), moving: false });
  const y = figure.plane ? view.y : drawableHeights(scene.y ?? view.y);
  const frame: Frame = { ...area, x: view.x, y, pixel: PIXEL };
  return scene.layers.flatMap((layer) => shapesOf(layer, frame)).map(lightened);
}

function markLayer({ mark, color, opacity }: LegendItem): Layer | null {
  switch (mark) {
    case 'line':
    case 'dashed':
      return {
        kind: 'rule',
        axis: 'y',
        at: 0,
        color,
        opacity,
        width: 2,
        dashed: mark === 'dashed',
      };
    case 'area':
    case 'block':
      return { kind: 'rects', corners: [-1, -1, 1, 1], color, opacity: mark === 'area' ? 0.28 : 1 };
    case 'dot':
    case 'hollow':
      return { kind: 'dots', xs: [0], ys: [0], color, radius: 3.25, hollow: mark === 'hollow' };
    case 'none':
      return null;
  }
}

export function markSize({ mark }: LegendItem): Size {
  return {
    width: mark === 'none' ? 0 : mark === 'line' || mark === 'dashed' ? 16 : 12,
    height: 12,
  };
}

/** The sample beside an entry of the legend, with its top left corner at a point. */
export function markShapes(item: LegendItem, { x, y }: Point = { x: 0, y: 0 }): Shape[] {
  const layer = markLayer(item);
  const { width, height } = markSize(item);
  const area = { left: x + 1, top: y + 1, right: x + width - 1, bottom: y + height - 1 };
  return layer ? shapesOf(layer, { ...area, x: [-1, 1], y: [-1, 1], pixel: PIXEL }) : [];
}

/** A shape as the `d` attribute of an SVG path. */
export function svgPath(shape: Shape): string {
  const short = (value: number): number => Math.round(value * 100) / 100;
  let d = '';
  shape.trace({
    moveTo: (x, y) => (d += `M${short(x)} ${short(y)}`),
    lineTo: (x, y) => (d += `L${short(x)} ${short(y)}`),
    addRect: (x, y, w, h) => (d += `M${short(x)} ${short(y)}h${short(w)}v${short(h)}H${short(x)}Z`),
    addCircle(x, y, radius) {
      const r = short(radius);
      d += `M${short(x - r)} ${short(y)}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0Z`;
    },
  });
  return d;
}
