import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';

import type { Form } from './local/form';
import type { Site } from './local/site';

/** A point known to lie within `bounds`. If it has a site, it is exactly that site. */
export interface End {
  bounds: Interval;
  site?: Site;
}

/** The points strictly between two ends, of which `from` is proven the lesser. */
export interface Piece {
  from: End;
  to: End;
}

/** A form that holds on a piece, with the distances of its ends from the form's site. */
interface Local {
  form: Form;
  near: Interval;
  far: Interval;
}

/** What a local form costs, in interval evaluations of f. */
export const FORM_COST = 100;

export function endAt(site: Site): End {
  return { bounds: site.at.bounds, site };
}

export function hullOf({ from, to }: Piece): Interval {
  return I.hull(from.bounds, to.bounds);
}

/** The two halves, or null if no double is proven to lie between the ends. */
export function halve({ from, to }: Piece): [Piece, Piece] | null {
  const middle = from.bounds.hi / 2 + to.bounds.lo / 2;
  if (!(from.bounds.hi < middle && middle < to.bounds.lo)) return null;
  const cut = { bounds: I.point(middle) };
  return [
    { from, to: cut },
    { from: cut, to },
  ];
}

function nearestSite(sites: readonly Site[], x: number): Site | undefined {
  let [first, last] = [0, sites.length - 1];
  while (first < last) {
    const i = (first + last) >> 1;
    if (x - sites[i].at.bounds.lo < sites[i + 1].at.bounds.lo - x) last = i;
    else first = i + 1;
  }
  return sites[first];
}

/**
 * The form from a site at one end, or else from the nearest of `sites`. Close to a hole it is far
 * tighter than intervals, which see only a quotient of two small numbers.
 */
export function localForm(piece: Piece, sites: readonly Site[]): Local | null {
  const { from, to } = piece;
  const site = from.site ?? to.site ?? nearestSite(sites, I.midpoint(hullOf(piece)));
  if (!site) return null;
  const at = site.at.bounds;
  const direction = site === from.site || (site !== to.site && at.hi < from.bounds.lo) ? 1 : -1;
  const [inner, outer] = direction > 0 ? [from, to] : [to, from];
  const near = inner.site ? I.ZERO : I.scale(I.sub(inner.bounds, at), direction);
  if (!inner.site && near.lo <= 0) return null;
  const far = I.abs(I.sub(outer.bounds, at));
  const form = site.form(direction, far.hi);
  return form && { form, near, far };
}
