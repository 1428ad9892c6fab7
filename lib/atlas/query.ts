import { factsOf, type Atlas } from './atlas';
import { deduce, type Clash } from './deduce';
import type { Counterexample } from './entry';
import type { Literal, Theory } from './theory';

export type Answer =
  | { kind: 'examples'; entries: readonly Counterexample[] }
  | { kind: 'impossible'; clash: Clash }
  /** No entry is known to qualify, and the theorems do not rule one out. */
  | { kind: 'unrecorded' };

/** Is there an object of the theory's kind that meets all the conditions? */
export function ask(atlas: Atlas, theory: Theory, wanted: readonly Literal[]): Answer {
  const deduction = deduce(theory, wanted);
  if (!deduction.consistent) return { kind: 'impossible', clash: deduction.clash };
  const entries = atlas.entries.filter(
    ({ profile }) =>
      profile?.theory === theory &&
      wanted.every(({ property, holds }) => factsOf(profile).get(property)?.holds === holds),
  );
  return entries.length > 0 ? { kind: 'examples', entries } : { kind: 'unrecorded' };
}
