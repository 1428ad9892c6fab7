import { known } from '@/lib/expr/arithmetic';
import { addDown, addUp } from '@/lib/math/rounding';

import type { Site } from './local/site';
import { comparePlaces, constantText } from './places';
import type { Integrability, Place } from './results';
import type { Survey } from './survey';

/** f is undefined strictly between the ends, and at an end too unless it is `open`. */
interface Gap {
  from: End;
  to: End;
}

interface End {
  /** A site, or a double that is made exact only if it is reported. */
  at: Place | number;
  open: boolean;
}

/** What is left between two gaps is not worth offering if it is a smaller share than this. */
const LEAST_SHARE = 1e-9;

const closed = (at: number): End => ({ at, open: false });
const lowOf = ({ at }: End): number => (typeof at === 'number' ? at : at.bounds.lo);
const highOf = ({ at }: End): number => (typeof at === 'number' ? at : at.bounds.hi);
const placeOf = ({ at }: End): Place => (typeof at === 'number' ? known(at) : at);

function gapsAround(site: Site): Gap[] {
  const [left, right] = [site.proven(-1), site.proven(1)];
  const centre = { at: site.at, open: site.value.kind !== 'undefined' };
  const { lo, hi } = site.at.bounds;
  const gaps: Gap[] = [];
  if (left?.kind === 'undefined') gaps.push({ from: closed(addUp(hi, -left.radius)), to: centre });
  if (right?.kind === 'undefined') {
    gaps.push({ from: centre, to: closed(addDown(lo, right.radius)) });
  }
  return gaps;
}

function merge(gaps: Gap[]): Gap[] {
  const merged: Gap[] = [];
  for (const gap of gaps.sort((u, v) => lowOf(u.from) - lowOf(v.from))) {
    const last = merged[merged.length - 1];
    const meets = last && (last.to === gap.from || highOf(gap.from) <= lowOf(last.to));
    if (!meets || (last.to.open && gap.from.open)) merged.push({ ...gap });
    else if (lowOf(gap.to) >= lowOf(last.to)) last.to = gap.to;
  }
  return merged;
}

const lengthOf = ([from, to]: Place[]): number => to.bounds.lo - from.bounds.hi;

/** Of equally long stretches, the one on the right. */
const longest = (stretches: Place[][]): Place[] =>
  stretches.reduce((best, next) => (lengthOf(next) >= lengthOf(best) ? next : best));

/** The longest subinterval on which f is proven undefined, and the longest that is left over. */
export function undefinedStretch(survey: Survey, a: Place, b: Place): Integrability | null {
  const gaps = merge([
    ...survey.voids.map(({ lo, hi }) => ({ from: closed(lo), to: closed(hi) })),
    ...survey.sites.flatMap(gapsAround),
  ]).map(({ from, to }) => [
    highOf(from) <= a.bounds.lo ? a : placeOf(from),
    lowOf(to) >= b.bounds.hi ? b : placeOf(to),
  ]);
  if (gaps.length === 0) return null;
  const [from, to] = longest(gaps);

  const cuts = [a, ...gaps.flat(), b];
  const rest = longest([...gaps, null].map((_, i) => cuts.slice(2 * i, 2 * i + 2)));
  const length = lengthOf(rest);
  const unknown = survey.unsettled.reduce((sum, { lo, hi }) => sum + (hi - lo), 0);
  if (length <= Math.max(LEAST_SHARE * lengthOf([a, b]), 2 * unknown)) {
    return { kind: 'undefined', from, to, narrowed: null };
  }
  const narrowed = {
    ...(comparePlaces(rest[0], a) !== 0 && { a: constantText(rest[0], 'up', length) }),
    ...(comparePlaces(rest[1], b) !== 0 && { b: constantText(rest[1], 'down', length) }),
  };
  return { kind: 'undefined', from, to, narrowed };
}
