import Fraction from 'fraction.js';

import { fromDecimal } from '@/lib/math/rational';

import { escape, plateau, typewriter } from './blocks';
import type { BuiltInId } from './ids';
import { powers } from './powers';
import type { Sequence } from './sequence';
import { tent } from './tent';

export const sequences: Record<Exclude<BuiltInId, 'custom'>, Sequence> = {
  power: powers(1),
  alternating: powers(-1),
  spike: plateau(new Fraction(1), new Fraction(1)),
  flat: plateau(new Fraction(-1, 4), new Fraction(-1)),
  typewriter,
  escape,
  tent,
};

export function builtIn(id: BuiltInId, { alpha, beta }: { alpha: number; beta: number }): Sequence {
  return id === 'custom' ? plateau(fromDecimal(alpha), fromDecimal(beta)) : sequences[id];
}
