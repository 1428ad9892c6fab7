import type { Figure, View } from '@/lib/plot/figure';
import { figurePoint, figureVector } from '@/lib/plot/frame';
import type { PlotLayout } from '@/lib/plot/layout';
import { centre, looksSame, panned, viewportOf, zoomed, type Point } from '@/lib/plot/viewport';

import type { ViewportControl } from './use-plot-viewport';

export interface PlotHandlers {
  /** Gets the tapped point in the figure's coordinates. */
  onTap?: (point: Point, view: View) => void;
  /** Takes over the drag. Gets the points moved since the last call, rightward and downward. */
  onDrag?: (by: { dx: number; dy: number }) => void;
}

/** What a button, a key or a screen reader can ask of a plot. */
export type Command = 'zoomIn' | 'zoomOut' | 'reset' | 'left' | 'right' | 'up' | 'down' | 'pick';

/** What a plot answers to at this moment; whatever is absent is left to the page. */
export interface Controls {
  commands: Partial<Record<Command, () => void>>;
  tap?: (at: Point) => void;
  drag?: (dx: number, dy: number) => void;
  /** Returns false if the plot is at rest and can go no further that way. */
  zoom?: (factor: number, at: Point) => boolean;
  release(): void;
}

const ZOOM_STEP = 2;
/** How far an arrow key moves the picture, in points. */
const KEY_STEP = 40;

/** Turns input in points into changes of the viewport and calls of the screen's handlers. */
export function controlsOf(
  figure: Figure,
  layout: PlotLayout | null,
  { viewport, moving, move, glide, release }: ViewportControl,
  { onTap, onDrag }: PlotHandlers,
): Controls {
  const commands: Controls['commands'] = {};
  const controls: Controls = { commands, release };
  const canZoom = (factor: number): boolean =>
    !looksSame(zoomed(figure, viewport, 1), zoomed(figure, viewport, factor));
  const zoomStep = (factor: number) => () => glide((from) => zoomed(figure, from, factor));

  if (figure.zoom) {
    if (canZoom(ZOOM_STEP)) commands.zoomIn = zoomStep(ZOOM_STEP);
    if (canZoom(1 / ZOOM_STEP)) commands.zoomOut = zoomStep(1 / ZOOM_STEP);
    commands.reset = () => glide(() => viewportOf(figure));
  }
  if (!layout) return controls;
  const { frame, view } = layout;

  const addArrows = (step: (dx: number, dy: number) => void, vertical: boolean): void => {
    commands.left = () => step(-KEY_STEP, 0);
    commands.right = () => step(KEY_STEP, 0);
    if (!vertical) return;
    commands.up = () => step(0, -KEY_STEP);
    commands.down = () => step(0, KEY_STEP);
  };

  if (onDrag) {
    controls.drag = (dx, dy) => onDrag({ dx, dy });
    addArrows(controls.drag, true);
  } else if (figure.zoom) {
    controls.drag = (dx, dy) => move((from) => panned(figure, from, figureVector(frame, -dx, -dy)));
    addArrows(
      (dx, dy) => glide((from) => panned(figure, from, figureVector(frame, dx, dy))),
      Boolean(figure.plane && commands.zoomOut),
    );
  }
  if (figure.zoom) {
    controls.zoom = (factor, at) => {
      if (!moving && !(factor > 1 ? commands.zoomIn : commands.zoomOut)) return false;
      move((from) => zoomed(figure, from, factor, figurePoint(frame, at)));
      return true;
    };
  }
  if (onTap) {
    controls.tap = (at) => onTap(figurePoint(frame, at), view);
    commands.pick = () => onTap({ x: centre(view.x), y: centre(view.y) }, view);
  }
  return controls;
}
