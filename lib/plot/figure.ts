import type { Attempt } from '@/lib/math/task';
import type { Copy } from '@/lib/text/rich';

/** A colour of the theme, by name. s1 is the object, s2 the place to look, s3 and s4 the rest. */
export type Ink = 's1' | 's2' | 's3' | 's4' | 'ink' | 'ink3' | 'outline' | 'line' | 'surface';

export type Range = readonly [from: number, to: number];

type Numbers = ArrayLike<number>;

interface Painted {
  color: Ink;
  /** Defaults to 0.18 for areas and to 1 for everything else. */
  opacity?: number;
}

interface Stroked extends Painted {
  /** In points. */
  width?: number;
  dashed?: boolean;
}

interface Filled extends Painted {
  /** Draws a thin, opaque edge too. */
  edge?: Ink;
}

/**
 * One series, in the figure's own coordinates. Coordinates may lie far outside the view or be
 * infinite.
 */
export type Layer =
  /** Joins the points in the order given. A NaN breaks the line. */
  | ({ kind: 'line'; xs: Numbers; ys: Numbers } & Stroked)
  /** Separate strokes: x0, y0, x1, y1 for each. */
  | ({ kind: 'segments'; ends: Numbers } & Stroked)
  /** The line x = at or y = at, across the whole view. */
  | ({ kind: 'rule'; axis: 'x' | 'y'; at: number } & Stroked)
  /**
   * Column i spans xs[i] to xs[i + 1] and lower[i] to upper[i]. A NaN leaves it out. None is drawn
   * thinner than `minHeight` points.
   */
  | ({ kind: 'band'; xs: Numbers; lower: Numbers; upper: Numbers; minHeight?: number } & Filled)
  /** x0, y0, x1, y1 for each. None is drawn narrower than `minWidth` points. */
  | ({ kind: 'rects'; corners: Numbers; minWidth?: number } & Filled)
  /** Closed shapes, parted by NaN. One that turns the other way inside another is a hole. */
  | ({ kind: 'polygons'; xs: Numbers; ys: Numbers } & Filled)
  /** Radii are in points. A hollow dot is an excluded point. */
  | ({
      kind: 'dots';
      xs: Numbers;
      ys: Numbers;
      radius?: number | Numbers;
      hollow?: boolean;
    } & Painted)
  /** Text beside a point, nudged to stay inside the view. It is opaque, to keep its contrast. */
  | { kind: 'label'; x: number; y: number; text: Copy; side?: LabelSide; color: Ink };

export type LayerOf<Kind> = Extract<Layer, { kind: Kind }>;

export type LabelSide = 'center' | 'n' | 'ne' | 'e' | 'se' | 's' | 'sw' | 'w' | 'nw';

export interface Tick {
  at: number;
  label: Copy;
}

/** `auto` picks round values; `integers` whole ones; `powers` labels the value k as 10ᵏ. */
export type Ticks = 'auto' | 'integers' | 'powers' | readonly Tick[];

/** What a figure is asked to draw. */
export interface View {
  x: Range;
  /** The visible heights of a plane figure; otherwise the figure's own `y`. */
  y: Range;
  /** The drawing area in points. */
  width: number;
  height: number;
  /** The sample density from Settings. */
  columns: number;
  /** True during a gesture or an animation, when a coarser, still sound, drawing will do. */
  moving: boolean;
  /** Given by the live plot, which can show a draft while slow work goes on between frames. */
  attempt?: Attempt;
}

export interface LegendItem {
  mark: 'line' | 'dashed' | 'area' | 'block' | 'dot' | 'hollow' | 'none';
  color: Ink;
  /** For a line that is drawn faint. */
  opacity?: number;
  label: Copy;
}

export interface Scene {
  /** From back to front. */
  layers: readonly Layer[];
  /** Heights fitted to this view, in place of the figure's `y`. */
  y?: Range;
  xTicks?: Ticks;
  yTicks?: Ticks;
  /** False leaves out the grid lines, as when the y ticks only name rows. */
  grid?: boolean;
  legend?: readonly LegendItem[];
}

/** A picture as pure data. The live plot, thumbnails and exported images all draw from it. */
export interface Figure {
  /** The window that it opens with and resets to. */
  x: Range;
  y: Range;
  /** A plane figure keeps both axes at one scale, fits x × y into the view and zooms both. */
  plane?: boolean;
  /** Gains nothing from height, so in a tall pane the atlas keeps it low and centres it. */
  flat?: boolean;
  /** Which axes carry ticks; both by default. */
  axes?: 'both' | 'x' | 'none';
  /**
   * Allows zoom and pan, down to `minWidth` and within `limits` (by default `x`). Buttons and keys
   * zoom about `focus` while it is in view, and otherwise about the centre.
   */
  zoom?: { minWidth: number; limits?: Range; focus?: { x: number; y: number } };
  /** What a screen reader hears in place of the picture. */
  summary: string;
  draw(view: View): Scene;
}
