import Fraction from 'fraction.js';

type Span = [from: Fraction, to: Fraction];

/** The first n rationals of (0,1), by denominator and then numerator: 1/2, 1/3, 2/3, 1/4, … */
function firstRationals(n: number): Fraction[] {
  const list: Fraction[] = [];
  for (let q = 2; list.length < n; q++) {
    for (let p = 1; p < q; p++) {
      const r = new Fraction(p, q);
      if (Number(r.d) === q) list.push(r);
    }
  }
  return list.slice(0, n);
}

/** The components, in order, of the union of open intervals of length ε/2ᵏ about the kth of them. */
export function rationalCover(eps: Fraction, n: number): Span[] {
  const spans = firstRationals(n)
    .map((r, i): Span => {
      const radius = eps.div(4n << BigInt(i));
      return [r.sub(radius), r.add(radius)];
    })
    .sort(([a], [b]) => a.compare(b));
  const parts = spans.slice(0, 1);
  for (const [from, to] of spans) {
    const last = parts[parts.length - 1];
    if (from.gte(last[1])) parts.push([from, to]);
    else if (to.gt(last[1])) last[1] = to;
  }
  return parts;
}
