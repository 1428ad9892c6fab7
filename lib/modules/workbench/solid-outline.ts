/**
 * A solid of revolution seen at a slant. u runs along the axis and v across it, and a circle of
 * radius r about the axis appears as an ellipse that reaches tilt·r along u.
 */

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

type Curve = (t: number) => readonly [u: number, v: number];

const ARC_STEPS = 20;
/** Halvings that find where a stroke goes out of sight. */
const CUT_STEPS = 5;

const depthAt = (radius: number, v: number): number =>
  Math.sqrt(Math.max(0, radius * radius - v * v));

/** The shapes that the cylinders cover, and those of their edges that no nearer one hides. */
export function outlineOf(
  nearestFirst: readonly Cylinder[],
  tilt: number,
): { body: Path; edges: Path } {
  const body: Path = { us: [], vs: [] };
  const edges: Path = { us: [], vs: [] };
  const add = (path: Path, [u, v]: readonly number[] = [NaN, NaN]): void => {
    path.us.push(u);
    path.vs.push(v);
  };

  /** Half a circle. A negative radius gives the other half. */
  const arc =
    (at: number, radius: number): Curve =>
    (t) => [at + tilt * radius * Math.sin(Math.PI * t), Math.abs(radius) * Math.cos(Math.PI * t)];

  const covers = ({ from, to, radius, bore }: Cylinder, u: number, v: number): boolean => {
    if (v >= radius || v <= -radius) return false;
    const depth = tilt * depthAt(radius, v);
    return (
      u < to + depth && u > (bore === undefined ? from - depth : from + tilt * depthAt(bore, v))
    );
  };

  function stroke(curve: Curve, steps: number, nearer: readonly Cylinder[]): void {
    const shows = ([u, v]: readonly number[]): boolean =>
      !nearer.some((other) => covers(other, u, v));
    let showing = false;
    for (let k = 0; k <= steps; k++) {
      const at = curve(k / steps);
      const visible = shows(at);
      if (k > 0 && visible !== showing) {
        let [before, after] = [(k - 1) / steps, k / steps];
        for (let cut = 0; cut < CUT_STEPS; cut++) {
          const middle = (before + after) / 2;
          if (shows(curve(middle)) === visible) after = middle;
          else before = middle;
        }
        add(edges, curve(after));
        if (!visible) add(edges);
      }
      if (visible) add(edges, at);
      showing = visible;
    }
    add(edges);
  }

  nearestFirst.forEach(({ from, to, radius, bore = -radius }, i) => {
    const nearer = nearestFirst
      .slice(0, i)
      .filter((other) => other.from - tilt * other.radius < to + tilt * radius)
      .reverse();
    const [rim, base] = [arc(to, radius), arc(from, bore)];
    for (let k = 0; k <= ARC_STEPS; k++) add(body, rim(k / ARC_STEPS));
    add(body, [from, -radius]);
    for (let k = ARC_STEPS; k >= 0; k--) add(body, base(k / ARC_STEPS));
    add(body, [from, radius]);
    add(body);

    for (const curve of [rim, base, arc(to, bore)]) stroke(curve, ARC_STEPS, nearer);
    for (const v of [radius, -radius]) stroke((t) => [from + t * (to - from), v], 1, nearer);
  });
  return { body, edges };
}
