/**
 * A solid of revolution seen at a slant. u runs along the axis and v across it, and a circle of
 * radius r about the axis appears as an ellipse that reaches tilt·r along u.
 */
import { linspace } from '@/lib/math/numbers';

/** A cylinder from u = `from` to u = `to`. One with a `bore` is a tube, of which the far half is shown. */
export interface Cylinder {
  from: number;
  to: number;
  radius: number;
  bore?: number;
}

/** Points in order; a NaN parts one stroke or shape from the next. */
interface Path {
  us: number[];
  vs: number[];
}

interface Point {
  u: number;
  v: number;
}

/** Runs from t = 0 to t = 1, and has `points` at even steps of t. */
interface Curve {
  at(t: number): Point;
  points: Point[];
}

const ARC_STEPS = Array.from(linspace(0, 1, 20));
/** Halvings that find where a stroke goes out of sight. */
const CUT_STEPS = 5;
/** An edge that lies on a nearer one's outline shows, however it was rounded. */
const HAIR = 1e-4;
const GAP: Point = { u: NaN, v: NaN };

const { abs, cos, sin, sqrt, PI } = Math;

const curveOf = (steps: number[], at: Curve['at']): Curve => ({ at, points: steps.map(at) });

function add(path: Path, { u, v }: Point): void {
  const end = path.us.length;
  path.us[end] = u;
  path.vs[end] = v;
}

function isHidden({ u, v }: Point, nearer: readonly Cylinder[], tilt: number): boolean {
  for (let i = 0, count = nearer.length; i < count; i++) {
    const { from, to, radius, bore } = nearer[i];
    if (v >= radius || v <= -radius) continue;
    const depth = tilt * sqrt(radius * radius - v * v);
    const hollow = bore === undefined ? -depth : tilt * (sqrt(bore * bore - v * v) || 0);
    const hair = HAIR * tilt * radius;
    if (u < to + depth - hair && u > from + hollow + hair) return true;
  }
  return false;
}

/** Adds the parts of a curve that no nearer cylinder hides. */
function stroke(
  path: Path,
  { at, points }: Curve,
  nearer: readonly Cylinder[],
  tilt: number,
): void {
  const steps = points.length - 1;
  let wasHidden = false;
  for (let k = 0; k <= steps; k++) {
    const hidden = isHidden(points[k], nearer, tilt);
    if (k > 0 && hidden !== wasHidden) {
      let before = (k - 1) / steps;
      let after = k / steps;
      for (let cut = 0; cut < CUT_STEPS; cut++) {
        const middle = (before + after) / 2;
        if (isHidden(at(middle), nearer, tilt) === hidden) after = middle;
        else before = middle;
      }
      add(path, at(after));
      if (hidden) add(path, GAP);
    }
    if (!hidden) add(path, points[k]);
    wasHidden = hidden;
  }
  add(path, GAP);
}

/** Those before cylinder i that may hide some of it, from its neighbour on. */
function blockersOf(nearestFirst: readonly Cylinder[], i: number, tilt: number): Cylinder[] {
  const reach = nearestFirst[i].to + tilt * nearestFirst[i].radius;
  const blockers: Cylinder[] = [];
  for (let j = i - 1; j >= 0; j--) {
    const other = nearestFirst[j];
    if (other.from - tilt * other.radius < reach) blockers.push(other);
  }
  return blockers;
}

/** The shapes that the cylinders cover, and those of their edges that no nearer one hides. */
export function outlineOf(
  nearestFirst: readonly Cylinder[],
  tilt: number,
): { body: Path; edges: Path } {
  const body: Path = { us: [], vs: [] };
  const edges: Path = { us: [], vs: [] };

  /** Half a circle. A negative radius gives the other half. */
  const arc = (centre: number, radius: number): Curve =>
    curveOf(ARC_STEPS, (t) => ({
      u: centre + tilt * radius * sin(PI * t),
      v: abs(radius) * cos(PI * t),
    }));

  nearestFirst.forEach(({ from, to, radius, bore = -radius }, i) => {
    const [rim, base] = [arc(to, radius), arc(from, bore)];
    const sides = [radius, -radius].map((v) =>
      curveOf([0, 1], (t) => ({ u: from + t * (to - from), v })),
    );
    const shape = rim.points.concat(
      { u: from, v: -radius },
      [...base.points].reverse(),
      { u: from, v: radius },
      GAP,
    );
    for (const point of shape) add(body, point);

    const nearer = blockersOf(nearestFirst, i, tilt);
    for (const curve of [rim, base, arc(to, bore), ...sides]) stroke(edges, curve, nearer, tilt);
  });
  return { body, edges };
}
