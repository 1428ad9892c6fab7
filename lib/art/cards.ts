import { integers } from '@/lib/math/numbers';
import type { ModuleId } from '@/lib/modules/ids';

import { ellipse, polyline, ridge, trace, type Point } from './drawing';

/** Part of a card's picture, in the light ink unless it is the highlight. */
interface Shape {
  d: string;
  /** The stroke's width. */
  stroke?: number;
  /** The fill's opacity. */
  fill?: number;
  highlight?: boolean;
  /** Hides what lies behind it. */
  solid?: boolean;
}

type Art = (width: number, height: number) => Shape[];

const weierstrass: Art = (w, h) => [
  { d: trace(324, (t) => [t * w, h * (0.53 - ridge(2 * t - 1, 5) / 4.1)]), stroke: 1 },
  { d: ellipse(w / 2, 0.03 * h, 2.4), fill: 1, highlight: true },
];

const thomae: Art = (w, h) => {
  const seen = new Set<number>();
  const row = (q: number): string =>
    integers(1, q - 1)
      .filter((p) => !seen.has(p / q) && seen.add(p / q))
      .map((p) => ellipse((p / q) * w, h * (1.06 - 2 / q), 0.35 + 4.6 / q))
      .join('');
  return [
    { d: row(2) + row(3), fill: 1, highlight: true },
    { d: integers(4, 24).map(row).join(''), fill: 1 },
  ];
};

const cantor: Art = (w, h) => {
  const bars = (x: number, length: number, depth: number, y: number): string =>
    depth === 0
      ? `M${x} ${y}h${length}v${0.14 * h}h${-length}z`
      : [x, x + (2 * length) / 3].map((start) => bars(start, length / 3, depth - 1, y)).join('');
  return integers(0, 3).map((level) => ({
    d: bars(0, w, level, h * (0.05 + 0.255 * level)),
    fill: 1,
    highlight: level === 3,
  }));
};

const powers: Art = (w, h) =>
  [1, 1.5, 2, 3, 5, 9, 40].map((n) => ({
    d: trace(48, (t) => [Math.sqrt(t) * w, h * (1 - t ** (n / 2))]),
    stroke: n === 40 ? 1.8 : 0.7,
    highlight: n === 40,
  }));

const snowflake: Art = (w, h) => {
  const radius = Math.min(w, h) * 0.52;
  // Each side is a list of headings, in sixths of a turn.
  let headings = [1, 3, 5];
  for (let level = 0; level < 3; level++) headings = headings.flatMap((k) => [k, k - 1, k + 1, k]);
  const step = (radius * Math.sqrt(3)) / 27;
  const points: Point[] = [[w / 2, h / 2 - radius]];
  for (const k of headings) {
    const [x, y] = points[points.length - 1];
    points.push([x + step * Math.cos((k * Math.PI) / 3), y + step * Math.sin((k * Math.PI) / 3)]);
  }
  return [
    { d: polyline(points), stroke: 0.9, fill: 0.16 },
    { d: polyline([...points.slice(160), ...points.slice(0, 33)]), stroke: 1.2, highlight: true },
  ];
};

const cayley: Art = (w, h) => {
  const branch = (x: number, y: number, dx: number, dy: number, depth: number): string =>
    polyline([
      [x, y],
      [x + dx, y + dy],
    ]) +
    (depth === 0
      ? []
      : [
          [dx, dy],
          [dy, -dx],
          [-dy, dx],
        ]
    )
      .map(([u, v]) => branch(x + dx, y + dy, 0.47 * u, 0.47 * v, depth - 1))
      .join('');
  const arm = Math.min(w, h) * 0.3;
  return [
    [0, -arm],
    [0, arm],
    [-arm, 0],
    [arm, 0],
  ].map(([dx, dy]) => ({ d: branch(w / 2, h / 2, dx, dy, 3), stroke: 0.65, highlight: dx > 0 }));
};

const disks: Art = (w, h) => {
  const x = (t: number): number => w * (0.11 + 0.78 * t);
  const radius = (t: number): number => Math.min(h, 0.75 * w) * (0.35 + 0.13 * Math.sin(6.2 * t));
  return [
    ...integers(0, 8).map((i) => ({
      d: ellipse(x(i / 8), h / 2, 0.33 * radius(i / 8), radius(i / 8)),
      stroke: 0.7,
      fill: 0.16,
      solid: true,
    })),
    { d: trace(32, (t) => [x(t), h / 2 - radius(t)]), stroke: 1.6, highlight: true },
  ];
};

/** Ornaments only. They use none of the modules' own mathematics, which Home must not wait for. */
export const cardArt: Record<ModuleId, Art> = {
  pathological: weierstrass,
  integral: thomae,
  measure: cantor,
  convergence: powers,
  fractal: snowflake,
  banach: cayley,
  workbench: disks,
};
