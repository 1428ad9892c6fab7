import { constant } from '@/lib/expr/constant';
import { clamp } from '@/lib/math/numbers';
import { toDouble } from '@/lib/math/rational';
import { termsWithin, type Series } from '@/lib/math/weierstrass/series';
import type { Range } from '@/lib/plot/figure';
import { decimalText, placesFor } from '@/lib/plot/snap';
import { centre, span } from '@/lib/plot/viewport';
import type { Settings } from '@/lib/records/settings';

/** The window's ends, as typed. */
interface Ends {
  x0: string;
  x1: string;
}

type Placed = Ends & { probeX: string | null };

/** Windows and probes lie in [−REACH, REACH]. */
export const REACH = 2;
export const MIN_WIDTH = 1e-6;

/** The default window for each angle that πx may sweep across it. */
export const HOME_WINDOWS: Record<Settings['windowAngle'], Range> = {
  1: [0, 1],
  2: [-1, 1],
  4: [-2, 2],
};

export function windowOf({ x0, x1 }: Ends): Range {
  return [constant(x0).approx, constant(x1).approx];
}

/** Short decimals within a thousandth of the window's width of its ends, slid into range. */
export function endsOf(window: Range): Ends {
  const places = placesFor(window, 1000);
  const unit = 10 ** places;
  const width = Math.round(clamp(span(window), MIN_WIDTH, 2 * REACH) * unit);
  const left = clamp(Math.round(window[0] * unit), -REACH * unit, REACH * unit - width);
  return { x0: decimalText(left, places), x1: decimalText(left + width, places) };
}

const FINEST = 9;
const LEAST_UNITS = 1000;

function isWideEnough({ x0, x1 }: Ends): boolean {
  const [from, to] = [constant(x0), constant(x1)];
  return from.rational && to.rational
    ? to.rational.sub(from.rational).mul(1e6).gte(1)
    : to.bounds.lo - from.bounds.hi >= MIN_WIDTH * (1 - 1e-6);
}

/** The nearest decimal that is at least MIN_WIDTH beyond an end, to its right (1) or left (−1). */
function justPast(end: string, side: 1 | -1): string | null {
  const { rational, approx } = constant(end);
  const unit = side * 10 ** FINEST;
  const units =
    LEAST_UNITS + (rational ? toDouble(rational.mul(unit).ceil()) : Math.ceil(approx * unit));
  return units > REACH * 10 ** FINEST ? null : decimalText(side * units, FINEST);
}

/**
 * Keeps the window at least MIN_WIDTH wide. An end typed beyond the other takes that one along,
 * so that the two can be typed in either order.
 */
export function mendWindow(ends: Ends, patch: Partial<Ends>): Partial<Ends> | null {
  if (isWideEnough(ends)) return null;
  const { x0, x1 } = ends;
  const swapped = { x0: x1, x1: x0 };
  if (isWideEnough(swapped)) {
    if (patch.x0 !== undefined && patch.x1 !== undefined) return swapped;
    const opened = patch.x0 === undefined ? { x0: `-${REACH}`, x1 } : { x0, x1: `${REACH}` };
    return { ...opened, ...mendWindow(opened, patch) };
  }
  const [left, right] = [justPast(x1, -1), justPast(x0, 1)];
  if (right !== null && (patch.x1 !== undefined || left === null)) return { x1: right };
  return left === null ? null : { x0: left };
}

/** A wave of more half periods than this across the window is too fine to draw as a line. */
const HALF_WAVES = 256;

/** How many terms the drawn line holds. */
export function drawnTerms(series: Series, width: number): number {
  return termsWithin(series, width, HALF_WAVES);
}

/** The probe's place, if it is in the window. */
function probeInView(placed: Placed): number | null {
  const [from, to] = windowOf(placed);
  const x = placed.probeX === null ? NaN : constant(placed.probeX).approx;
  return from <= x && x <= to ? x : null;
}

function around(x: number, width: number): Ends {
  const half = Math.max(width, MIN_WIDTH) / 2;
  return endsOf([x - half, x + half]);
}

/** A window on the last term: one period of the term before it, or six of its own if that is more. */
export function onNewestTerm(params: Placed & Series): Ends {
  const { b, N } = params;
  const width = Math.min(2, Math.max(2 * b, 12) / b ** (N - 1));
  return around(probeInView(params) ?? centre(windowOf(params)), Number(width.toPrecision(2)));
}

/** Secants are drawn once the window is this narrow. */
export const SECANT_WIDTH = 0.3;

/** Centres the probe and magnifies by `factor`; null when there is no closer to go. */
export function closerToProbe(params: Placed, factor: number): Ends | null {
  if (params.probeX === null) return null;
  const width = span(windowOf(params));
  const narrower = probeInView(params) === null ? width : width / factor;
  const ends = around(
    constant(params.probeX).approx,
    width > 1.01 * SECANT_WIDTH ? SECANT_WIDTH : narrower,
  );
  return ends.x0 === params.x0 && ends.x1 === params.x1 ? null : ends;
}
