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
  layout: () => PlotLayout | null,
  { resting, now, move, glide, release }: ViewportControl,
  { onTap, onDrag }: PlotHandlers,
): Controls {
  const commands: Controls['commands'] = {};
  const controls: Controls = { commands, release };
  const canZoom = (factor: number): boolean =>
    !looksSame(zoomed(figure, resting, 1), zoomed(figure, resting, factor));
  const zoomStep = (factor: number) => () => glide((from) => zoomed(figure, from, factor));
  const ifDrawn = (act: (drawn: PlotLayout) => void): void => {
    const drawn = layout();
    if (drawn) act(drawn);
  };
  const pan = (how: typeof move, dx: number, dy: number): void =>
    ifDrawn(({ frame }) => how((from) => panned(figure, from, figureVector(frame, dx, dy))));

  if (figure.zoom) {
    if (canZoom(ZOOM_STEP)) commands.zoomIn = zoomStep(ZOOM_STEP);
    if (canZoom(1 / ZOOM_STEP)) commands.zoomOut = zoomStep(1 / ZOOM_STEP);
    commands.reset = () => glide(() => viewportOf(figure));
    controls.zoom = (factor, at) => {
      if (!now().moving && !(factor > 1 ? commands.zoomIn : commands.zoomOut)) return false;
      ifDrawn(({ frame }) => move((from) => zoomed(figure, from, factor, figurePoint(frame, at))));
      return true;
    };
  }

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
    controls.drag = (dx, dy) => pan(move, -dx, -dy);
    addArrows((dx, dy) => pan(glide, dx, dy), Boolean(figure.plane && commands.zoomOut));
  }
  if (onTap) {
    controls.tap = (at) => ifDrawn(({ frame, view }) => onTap(figurePoint(frame, at), view));
    commands.pick = () =>
      ifDrawn(({ view }) => onTap({ x: centre(view.x), y: centre(view.y) }, view));
  }
  return controls;
}
