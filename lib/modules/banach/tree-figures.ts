import { figureText as text, letterName, pieceName } from '@/lib/content/banach/figures';
import {
  cancel,
  LETTERS,
  lettersOf,
  multiply,
  pieceOf,
  PIECES,
  wordsUpTo,
  type FreeGenerator,
  type Letter,
  type Piece,
  type Word,
} from '@/lib/math/free-group';
import { memoise } from '@/lib/math/memoise';
import { integers } from '@/lib/math/numbers';
import type { Figure, Ink, Layer } from '@/lib/plot/figure';
import type { Point } from '@/lib/plot/viewport';

import { PIECE_INKS, poseOf } from './pieces';

const HEADINGS: Record<Letter, Point> = {
  a: { x: 1, y: 0 },
  A: { x: -1, y: 0 },
  b: { x: 0, y: 1 },
  B: { x: 0, y: -1 },
};

/** Below 1/2, so that no two branches meet. */
const SHRINK = 0.48;
const PLANE = { x: [-1.92, 1.92], y: [-1.92, 1.92], plane: true, axes: 'none' } as const;

/** A reduced word's vertex in the Cayley graph, whose edges join w to wg. */
export function vertexOf(word: Word): Point {
  const at = { x: 0, y: 0 };
  lettersOf(word).forEach((letter, i) => {
    at.x += HEADINGS[letter].x * SHRINK ** i;
    at.y += HEADINGS[letter].y * SHRINK ** i;
  });
  return at;
}

/** The edge into each word, after multiplying on the left by g: x0, y0, x1, y1 for each. */
function edgesInto(words: readonly Word[], g?: Letter): number[] {
  return words.flatMap((word) => {
    const [from, to] = [word.slice(0, -1), word].map((w) => vertexOf(g ? multiply(g, w) : w));
    return [from.x, from.y, to.x, to.y];
  });
}

const wholeTree = memoise(5, (depth: number) => edgesInto(wordsUpTo(depth)));

/** A piece's edges before and after a move, by the length of their words. */
const levelsOf = memoise(40, (piece: Piece, depth: number, g: FreeGenerator) => {
  const words = wordsUpTo(depth).filter((w) => pieceOf(w) === piece);
  return integers(0, depth).map((length) => {
    const level = words.filter((w) => w.length === length);
    return { before: edgesInto(level), after: edgesInto(level, g) };
  });
});

/** Deeper vertices are no thicker than their edges. */
const DOTTED_LEVELS = 4;

function dot({ x, y }: Point, color: Ink, radius: number): Layer {
  return { kind: 'dots', xs: [x], ys: [y], color, radius };
}

const IDENTITY: Layer = { kind: 'label', x: 0, y: 0, text: text.identity, color: 'ink' };

const NAME_PLACES: Record<Piece, Point> = {
  1: { x: 1.6, y: 0.85 },
  2: { x: -1.6, y: 0.85 },
  3: { x: 0.9, y: 1.65 },
  4: { x: 0.9, y: -1.65 },
};

/** The four pieces of the group, part of the way through a reassembly. */
export function piecesFigure(depth: number, phase: number): Figure {
  const edges: Layer[] = [];
  const marks: Layer[] = [];
  for (const piece of PIECES) {
    const { by, share, opacity } = poseOf(piece, phase);
    if (opacity === 0) continue;
    const paint = { color: PIECE_INKS[piece], opacity };
    levelsOf(piece, depth, by).forEach(({ before, after }, length) => {
      const ends = share ? before.map((from, i) => from + share * (after[i] - from)) : before;
      const level = length - share;
      // Behind the earlier pieces: bP₄ reaches e along an edge that leads into P₃.
      edges.unshift({ kind: 'segments', ends, width: 2.7 * 0.78 ** level, ...paint });
      if (level >= DOTTED_LEVELS) return;
      const [xs, ys] = [2, 3].map((place) => ends.filter((_, i) => i % 4 === place));
      marks.push({ kind: 'dots', xs, ys, radius: 4.6 * 0.72 ** level, ...paint });
    });
    const name = pieceName(piece, share > 0.5 ? by : '');
    marks.push({ kind: 'label', ...NAME_PLACES[piece], text: name, side: 'center', ...paint });
  }
  if (phase !== 0)
    edges.unshift({
      kind: 'segments',
      ends: wholeTree(depth),
      color: 'outline',
      width: 0.7,
      opacity: 0.45,
    });
  return {
    ...PLANE,
    summary: text.pieces(phase),
    draw: () => ({
      layers: [...edges, ...marks, IDENTITY],
      legend: [{ mark: 'none', color: 'ink3', label: text.tree(depth, wordsUpTo(depth).length) }],
    }),
  };
}

const WALK_DEPTH = 5;

function pathOf(word: Word): { xs: number[]; ys: number[] } {
  const stops = integers(0, word.length).map((n) => vertexOf(cancel(word.slice(0, n)).reduced));
  return { xs: stops.map(({ x }) => x), ys: stops.map(({ y }) => y) };
}

/** A word as a walk from e. Each cancelling pair is an edge walked there and back. */
export function walkFigure(word: Word, walker: Point): Figure {
  const { reduced, pairs } = cancel(word);
  const detours = new Set(pairs.map(([left]) => cancel(word.slice(0, left + 1)).reduced));
  const layers: Layer[] = [
    { kind: 'segments', ends: wholeTree(WALK_DEPTH), color: 'outline', width: 0.7, opacity: 0.7 },
    { kind: 'segments', ends: edgesInto([...detours]), color: 's2', width: 2.5, dashed: true },
    { kind: 'line', ...pathOf(reduced), color: 's1', width: 3 },
    ...LETTERS.flatMap((letter): Layer[] => [
      dot(vertexOf(letter), 'ink3', 2.5),
      { kind: 'label', ...vertexOf(letter), text: letterName[letter], color: 'ink' },
    ]),
    dot(vertexOf(''), 'ink', 3.5),
    dot(walker, 's1', 5),
    IDENTITY,
  ];
  return {
    ...PLANE,
    summary: text.walk(word.length, reduced.length),
    draw: () => ({
      layers,
      legend: [
        { mark: 'line', color: 's1', label: text.reducedPath },
        { mark: 'dashed', color: 's2', label: text.detour },
      ],
    }),
  };
}
