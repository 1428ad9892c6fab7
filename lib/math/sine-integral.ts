import * as I from './interval';

/** Each series stops at this power, where what is left of it is under 1e-11. */
const LAST_POWER = 24;

const upTo = (bound: I.Interval): I.Interval => I.hull(I.ZERO, bound);

/** The sine's own series, term by term. The terms shrink and alternate, so the last bounds the rest. */
function firstArch(): I.Interval {
  let sum = I.ZERO;
  let term = I.PI;
  for (let n = 1; n < LAST_POWER; n += 2) {
    sum = I.add(sum, I.div(term, I.point(n)));
    term = I.div(I.mul(term, I.square(I.PI)), I.point(-(n + 1) * (n + 2)));
  }
  return I.add(sum, upTo(term));
}

/**
 * ∫ cos t/(c + t) over |t| ≤ h = π/2, for c ≥ 3h. It is Σ Mₙ/cⁿ⁺¹ over even n, where Mₙ = ∫ tⁿcos t
 * = 2hⁿ − n(n − 1)Mₙ₋₂. Term n lies between 0 and 2(h/c)ⁿ/c, so those from n on total under (h/c)ⁿ.
 */
function archAbout(c: I.Interval): I.Interval {
  const h = I.scale(I.PI, 0.5);
  let sum = I.ZERO;
  let moment = I.ZERO;
  for (let n = 0; n < LAST_POWER; n += 2) {
    moment = I.sub(I.scale(I.powInt(h, n), 2), I.scale(moment, n * (n - 1)));
    sum = I.add(sum, I.div(moment, I.powInt(c, n + 1)));
  }
  return I.add(sum, upTo(I.powInt(I.div(h, c), LAST_POWER)));
}

/** ∫ |sin x|/x from (k − 1)π to kπ, for a whole k ≥ 1. */
export function archArea(k: number): I.Interval {
  return k === 1 ? firstArch() : archAbout(I.scale(I.PI, k - 0.5));
}
