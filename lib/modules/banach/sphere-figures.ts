import { figureText as text, pieceName } from '@/lib/content/banach/figures';
import { lettersOf, PIECES, type Word } from '@/lib/math/free-group';
import { memoise } from '@/lib/math/memoise';
import { linspace } from '@/lib/math/numbers';
import { act, FREE_POINT, onSphere, partTurn, type Vector } from '@/lib/math/orbit';
import type { Figure, Ink, Layer, LegendItem } from '@/lib/plot/figure';
import type { Copy } from '@/lib/text/rich';

import { claimsOn, orbitOf } from './analyse';
import { project, type Camera } from './camera';
import { GLOBE, globeLayers, sidesOf, type Sides } from './globe';
import { PIECE_INKS, poseOf } from './pieces';

/** A single trail must stay legible behind the sphere. */
const BEHIND = 0.5;

function label(camera: Camera, at: Vector, name: Copy, color: Ink): Layer {
  return { kind: 'label', ...project(camera, at), text: name, color };
}

const ARC_STEPS = 20;

/** The way that a word takes the free point, after `made` of its rotations, which may be a fraction. */
export function trailFigure(word: Word, made: number, camera: Camera): Figure {
  const start = onSphere(FREE_POINT);
  const stops: Vector[] = [];
  const trail = [start];
  lettersOf(word)
    .reverse()
    .slice(0, Math.ceil(made))
    .forEach((letter, i) => {
      const from = onSphere(act(word.slice(word.length - i), FREE_POINT));
      stops.push(from);
      for (const share of linspace(0, Math.min(1, made - i), ARC_STEPS))
        trail.push(partTurn(letter, share)(from));
    });
  const end = trail[trail.length - 1];
  const layers = [
    ...globeLayers(camera, [
      sidesOf(camera, trail, { kind: 'line', color: 's1', width: 2.2 }, BEHIND),
      sidesOf(camera, stops, { kind: 'dots', color: 's1', radius: 3.2 }, BEHIND),
      sidesOf(camera, [start], { kind: 'dots', color: 'ink', radius: 4.5 }, BEHIND),
      sidesOf(camera, made > 0 ? [end] : [], { kind: 'dots', color: 's2', radius: 5.5 }, BEHIND),
    ]),
    label(camera, start, text.point('p'), 'ink'),
    ...(made > 0 ? [label(camera, end, text.point('wp'), 's2')] : []),
  ];
  const legend: LegendItem[] = [{ mark: 'none', color: 'ink3', label: text.dragHint }];
  return { ...GLOBE, summary: text.trail(Math.round(made)), draw: () => ({ layers, legend }) };
}

const cloudOf = memoise(10, (pole: boolean, depth: number) => {
  const points = orbitOf(pole, depth).map((point) => ({ at: point.at, claims: claimsOn(point) }));
  return {
    start: points[0].at,
    count: points.length,
    disputed: points.filter(({ claims }) => claims.length > 1),
    pieces: PIECES.map((piece) => ({
      piece,
      points: points.filter(({ claims }) => claims[0] === piece).map(({ at }) => at),
    })),
  };
});

interface OrbitView {
  pole: boolean;
  depth: number;
  phase: number;
  /** The letter that names the starting point. */
  name: 'p' | 'q' | 'm';
}

/** One orbit, coloured by piece. A point that several pieces claim wears a ring of each. */
export function orbitFigure({ pole, depth, phase, name }: OrbitView, camera: Camera): Figure {
  const { start, count, disputed, pieces } = cloudOf(pole, depth);
  const marks: Sides[] = [];
  const legend: LegendItem[] = [];
  const radius = Math.min(3.4, 5.4 - 0.6 * depth);
  for (const { piece, points } of pieces) {
    const { by, share, opacity } = poseOf(piece, phase);
    const color = PIECE_INKS[piece];
    if (share > 0 || opacity < 1) {
      const vacated = { kind: 'dots', color: 'outline', radius: radius / 2, opacity: 0.6 } as const;
      marks.unshift(sidesOf(camera, points, vacated));
    }
    if (opacity === 0) continue;
    const placed = share ? points.map(partTurn(by, share)) : points;
    marks.push(sidesOf(camera, placed, { kind: 'dots', color, radius, opacity }));
    legend.push({ mark: 'dot', color, label: pieceName(piece, share > 0.5 ? by : '', name) });
  }
  marks.push(sidesOf(camera, [start], { kind: 'dots', color: 'ink', radius: 6, hollow: true }));
  // e lies in P₁ and, once the second copy is assembled, in bP₄.
  const owner = phase === -1 ? 4 : 1;
  const { opacity } = poseOf(owner, phase);
  marks.push(
    sidesOf(camera, [start], { kind: 'dots', color: PIECE_INKS[owner], radius: 3.4, opacity }),
  );
  for (const { at, claims } of disputed) {
    claims.forEach((piece, i) => {
      const ring = { color: PIECE_INKS[piece], radius: 3.5 * (claims.length - i) };
      marks.push(sidesOf(camera, [at], { kind: 'dots', ...ring }));
    });
  }
  const layers = [...globeLayers(camera, marks), label(camera, start, text.point(name), 'ink')];
  return { ...GLOBE, summary: text.orbit(count, phase), draw: () => ({ layers, legend }) };
}
