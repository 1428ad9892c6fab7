import { programOf } from '@/lib/expr/program';
import { approximate } from '@/lib/expr/real';
import { type Expr, operatorOf } from '@/lib/expr/tree';
import { ENTIRE, hull, type Interval, midpoint } from '@/lib/math/interval';

import { undefinedStretch } from './gaps';
import type { Part, Side, Site } from './local/site';
import type { Integrability, Place } from './results';
import type { Survey } from './survey';

/** What a survey proves of f on all of [a, b]. */
export interface Findings {
  verdict: Integrability;
  /** Whether f is proven defined at all but finitely many points. */
  defined: boolean;
  /** Holds every value of f. */
  range: Interval;
  positive: Part;
  negative: Part;
  /** From left to right. */
  sites: Site[];
}

type Defined = Extract<Side, { kind: 'defined' }>;

const sidesOf = (site: Site): Defined[] =>
  [site.proven(-1), site.proven(1)].filter((side) => side?.kind === 'defined');

const boundednessOf = (site: Site): (boolean | null)[] =>
  sidesOf(site).flatMap(({ positive, negative }) => [positive.bounded, negative.bounded]);

/** Every operation but floor is continuous wherever it is defined. */
function isContinuous(f: Expr, { continuous, sites }: Survey): boolean {
  if (sites.length === 0) return continuous;
  const mayJump = programOf(f).some(({ expr }) => operatorOf(expr) === 'floor');
  return !mayJump && sites.every((site) => site.value.kind === 'value');
}

export function judge(survey: Survey, f: Expr, a: Place, b: Place): Findings {
  const { sites, unsettled } = survey;
  const stretch = undefinedStretch(survey, a, b);
  const defined = !stretch && unsettled.length === 0;
  const sides = sites.flatMap(sidesOf);

  /** One side refutes a property; proving it takes every side and a complete cover. */
  const overall = (sign: 'positive' | 'negative'): Part => {
    const fact = (name: keyof Part): boolean | null => {
      const answers = sides.map((side) => side[sign][name]);
      return answers.includes(false) ? false : (defined && !answers.includes(null)) || null;
    };
    return { bounded: fact('bounded'), integrable: fact('integrable') };
  };
  const positive = overall('positive');
  const negative = overall('negative');
  const placesWhere = (test: (site: Site) => boolean): Place[] =>
    sites.filter(test).map((site) => site.at);

  const verdict = (): Integrability => {
    if (stretch) return stretch;
    const [above, below] = [positive.bounded === false, negative.bounded === false];
    if (above || below) {
      const poles = placesWhere((site) => boundednessOf(site).includes(false));
      return { kind: 'unbounded', poles, above, below };
    }
    if (positive.bounded && negative.bounded) {
      const holes = placesWhere((site) => site.value.kind === 'undefined');
      return { kind: 'integrable', continuous: isContinuous(f, survey), holes };
    }
    const [open] = placesWhere((site) => boundednessOf(site).includes(null));
    return { kind: 'undecided', near: open ? approximate(open) : midpoint(unsettled[0]) };
  };

  const values = sites.flatMap(({ value }) => (value.kind === 'undefined' ? [] : value.bounds));
  const ranges = [survey.range, ...values, ...sides.map((side) => side.range)];
  const range = defined ? ranges.reduce(hull) : ENTIRE;
  return { verdict: verdict(), defined, range, positive, negative, sites };
}
