import { polyline, ridge, trace, type Point } from './drawing';

export interface Disc {
  cx: number;
  cy: number;
  r: number;
}

export interface EmblemLayout {
  width: number;
  height: number;
  /** Where the summit, at x = 0, is drawn. */
  summit: Point;
  /** Points per unit of x and of y. */
  scale: Point;
  /** The radius of the ring around the summit, whose inside the lens shows. */
  ring: number;
  lens: Disc;
}

interface Emblem {
  ring: Disc;
  /** Closed outlines of the ground under the ridge, and of its magnification. */
  ground: string;
  magnified: string;
  /** The two outer tangents of ring and lens. */
  rays: string;
}

export function emblem({ width, height, summit, scale, ring: r, lens }: EmblemLayout): Emblem {
  const ring = { cx: summit[0], cy: summit[1] + 0.62 * r, r };
  const ridgeAt = (x: number, terms: number): number =>
    summit[1] + (2 - ridge((x - summit[0]) / scale[0], terms)) * scale[1];
  const zoom = lens.r / r;
  const apart = Math.hypot(lens.cx - ring.cx, lens.cy - ring.cy);
  const heading = Math.atan2(lens.cy - ring.cy, lens.cx - ring.cx);
  const tangent = (side: number): string => {
    const angle = heading + side * Math.acos((r - lens.r) / apart);
    return polyline(
      [ring, lens].map((disc) => [
        disc.cx + disc.r * Math.cos(angle),
        disc.cy + disc.r * Math.sin(angle),
      ]),
    );
  };
  const outline = trace(700, (t) => [t * (width + 4) - 2, ridgeAt(t * (width + 4) - 2, 5)]);
  const closeUp = trace(400, (t) => [
    lens.cx + (2 * t - 1) * lens.r,
    lens.cy + zoom * (ridgeAt(ring.cx + (2 * t - 1) * r, 7) - ring.cy),
  ]);
  return {
    ring,
    ground: `${outline}V${height + 2}H-2z`,
    magnified: `${closeUp}v${4 * lens.r}h${-2 * lens.r}z`,
    rays: tangent(1) + tangent(-1),
  };
}
