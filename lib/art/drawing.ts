export type Point = readonly [x: number, y: number];

const short = (x: number): number => Math.round(x * 100) / 100;

/** SVG path data. */
export function polyline(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${short(x)} ${short(y)}`).join('L')}`;
}

export function ellipse(x: number, y: number, rx: number, ry = rx): string {
  const half = (dx: number): string => `a${short(rx)} ${short(ry)} 0 1 0 ${short(dx)} 0`;
  return `M${short(x - rx)} ${short(y)}${half(2 * rx)}${half(-2 * rx)}z`;
}

/** The emblem's Weierstrass function, with a = 1/2 and b = 3, to the terms that a picture shows. */
export function ridge(x: number, terms: number): number {
  let sum = 0;
  for (let n = 0; n < terms; n++) sum += Math.cos(3 ** n * Math.PI * x) / 2 ** n;
  return sum;
}

/** The curve t ↦ at(t) for t from 0 to 1. */
export function trace(steps: number, at: (t: number) => Point): string {
  return polyline(Array.from({ length: steps + 1 }, (_, i) => at(i / steps)));
}
