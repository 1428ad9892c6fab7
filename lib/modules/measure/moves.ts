import type Fraction from 'fraction.js';

import { firstSteps, pointAt } from '@/lib/math/address';
import { middleThirds, pieceLengths, piecesAlong } from '@/lib/math/cantor';
import { clamp } from '@/lib/math/numbers';
import { fromDouble } from '@/lib/math/rational';
import { simplestBetween } from '@/lib/math/simplest';
import type { View } from '@/lib/plot/figure';
import { span } from '@/lib/plot/viewport';

import { MAX_LEVEL, windowParams, type MeasureParams } from './params';
import type { Probe } from './probe';

type Patch = Partial<MeasureParams>;

export type Move = (params: MeasureParams) => Patch;

/** How far a tap may be moved, in points. */
const TAP_REACH = 2;
/** Shown on either side of a magnified piece, as a share of its length. */
const SURROUND = 0.1;

export function moveTo(x: Fraction): Patch {
  return { probePoint: x.toFraction() };
}

/** A tap means the simplest fraction under the finger, so that members such as 1/4 can be hit. */
export function tapAt(x: number, view: View): Patch {
  const reach = (TAP_REACH * span(view.x)) / view.width;
  const [from, to] = [x - reach, x + reach].map((end) => fromDouble(clamp(end, ...view.x)));
  return moveTo(simplestBetween(from, to));
}

/** The point that these choices lead to, if they are repeated for ever or followed by left turns. */
export function builtPoint(choices: string, repeat: boolean): Fraction {
  return pointAt(choices, repeat && choices ? choices : '0', 3);
}

/** Moves the probe to a built point, with enough rows to show every choice. */
export function walkTo(choices: string, repeat: boolean): Move {
  return ({ level }) => ({
    ...moveTo(builtPoint(choices, repeat)),
    level: Math.max(level, choices.length),
  });
}

/** Fills the plot with the last piece that holds the probe, adding rows to show a gap that took it. */
export function closeUp({ address, standing }: Probe, level: number): Patch {
  const rows =
    standing.kind === 'removed' ? Math.min(MAX_LEVEL, Math.max(level, standing.level)) : level;
  const trail = piecesAlong(firstSteps(address, rows), pieceLengths(middleThirds, rows));
  const [from, to] = trail[trail.length - 1];
  const margin = SURROUND * (to - from);
  return { level: rows, ...windowParams([from - margin, to + margin]) };
}
