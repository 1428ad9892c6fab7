import { factsOf } from '@/lib/atlas/atlas';
import { atlas } from '@/lib/atlas/catalogue';
import { chainTo } from '@/lib/atlas/chain';
import { deduce } from '@/lib/atlas/deduce';
import type { Counterexample } from '@/lib/atlas/entry';
import { ask } from '@/lib/atlas/query';
import { literalsOf, type Theorem } from '@/lib/atlas/theory';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { memoise } from '@/lib/math/memoise';

import { BUILT_IN_IDS, MODES, type BuiltInId, type Mode } from './ids';

interface Refutation {
  entry: Counterexample;
  sequence: BuiltInId;
  /** It lives on [0, 1], and serves on [0, ∞) once every function is set to 0 beyond 1. */
  extended: boolean;
}

export type Implication = { from: Mode; to: Mode } & (
  | { holds: true; chain: Theorem[]; needsFiniteMeasure: boolean }
  /** `partial` proves a weaker form of the conclusion, and is empty if none follows. */
  | { holds: false; refutation: Refutation; partial: Theorem[] }
);

/** What Egorov's and Riesz's theorems give in place of a mode. */
const WEAKER: Partial<Record<Mode, string>> = { uniform: 'almost-uniform', ae: 'ae-subsequence' };

/** The theorems that lead from a mode to a property, in order; none if it does not follow. */
function chainOf(from: Mode, to: string, finite: boolean): Theorem[] {
  const deduction = deduce(sequenceTheory, literalsOf({ [from]: true, 'finite-measure': finite }));
  const fact = deduction.consistent && deduction.facts.get(to);
  if (!fact || !fact.holds) return [];
  return chainTo(fact).flatMap((step) =>
    'fact' in step && step.fact.ground.kind === 'theorem' ? step.fact.ground.theorem : [],
  );
}

/** An entry of the atlas that this module can load, on the right kind of domain if there is one. */
function refute(from: Mode, to: Mode, finite: boolean): Refutation {
  const wanted = { [from]: true, [to]: false, ...(finite && { 'finite-measure': true }) };
  const answer = ask(atlas, sequenceTheory, literalsOf(wanted));
  const examples = answer.kind === 'examples' ? answer.entries : [];
  const loadable = BUILT_IN_IDS.flatMap((sequence) => {
    const entry = examples.find(({ module }) => module?.query?.sequence === sequence);
    if (!entry?.profile) return [];
    return {
      entry,
      sequence,
      extended: factsOf(entry.profile).get('finite-measure')?.holds !== finite,
    };
  });
  return loadable.find(({ extended }) => !extended) ?? loadable[0];
}

function decide(from: Mode, to: Mode, finite: boolean): Implication {
  const chain = chainOf(from, to, finite);
  if (chain.length > 0) {
    return {
      from,
      to,
      holds: true,
      chain,
      needsFiniteMeasure: chainOf(from, to, false).length === 0,
    };
  }
  const weaker = WEAKER[to];
  const partial = weaker ? chainOf(from, weaker, finite) : [];
  return { from, to, holds: false, refutation: refute(from, to, finite), partial };
}

/** The twenty ordered pairs of modes, on a domain of finite or of infinite measure. */
export const implications = memoise(2, (finite: boolean): readonly Implication[] =>
  MODES.flatMap((from) => MODES.filter((to) => to !== from).map((to) => decide(from, to, finite))),
);
