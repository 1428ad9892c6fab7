import type Decimal from 'decimal.js';
import fc from 'fast-check';

import { Precise } from './precise';

/** A text with its meaning, written apart from the parser and the table. NaN is undefined. */
export interface Meant {
  text: string;
  at(x: Decimal): Decimal;
}

const UNDEFINED = new Precise(NaN);

/** Skips the cases that sixty digits cannot settle: vast values, and near misses of a singular point. */
function clear(u: Decimal): Decimal {
  const miss = u.sub(u.round()).abs();
  fc.pre(u.isNaN() || (u.abs().lt(1e9) && (miss.isZero() || miss.gt(1e-20))));
  return u;
}

const UNARY: Record<string, (u: Decimal) => Decimal> = {
  'sin(#)': (u) => u.sin(),
  'cos(#)': (u) => u.cos(),
  'tan(#)': (u) => u.sin().div(u.cos()),
  'exp(#)': (u) => u.exp(),
  'ln(#)': (u) => (u.gt(0) ? u.ln() : UNDEFINED),
  'sqrt(#)': (u) => u.sqrt(),
  'abs(#)': (u) => u.abs(),
  'floor(#)': (u) => u.floor(),
  '-(#)': (u) => u.neg(),
  '(#)^3': (u) => u.pow(3),
  '(#)^-2': (u) => (u.isZero() ? UNDEFINED : u.pow(-2)),
  '(#)^1.5': (u) => u.sqrt().pow(3),
  '(#)^(1/3)': (u) => u.cbrt(),
  '(#)^(2/3)': (u) => u.cbrt().pow(2),
};

const BINARY: Record<string, (u: Decimal, v: Decimal) => Decimal> = {
  '(#)+(#)': (u, v) => u.add(v),
  '(#)-(#)': (u, v) => u.sub(v),
  '(#)*(#)': (u, v) => u.mul(v),
  '(#)/(#)': (u, v) => (v.isZero() ? UNDEFINED : u.div(v)),
  '(#)^(0x+#)': (u, v) => (u.add(v).isNaN() || (u.isZero() && v.lte(0)) ? UNDEFINED : u.pow(v)),
};

export const X: Meant = { text: 'x', at: (x) => x };

export function numeral(text: string): Meant {
  return { text, at: () => new Precise(text) };
}

/** Fills the places # of a form from the tables above. */
export function applied(form: string, u: Meant, v?: Meant): Meant {
  const text = form.replace('#', u.text);
  return v
    ? { text: text.replace('#', v.text), at: (x) => clear(BINARY[form](u.at(x), v.at(x))) }
    : { text, at: (x) => clear(UNARY[form](u.at(x))) };
}

export function randomExpression(leaves: Meant[], maxDepth: number): fc.Arbitrary<Meant> {
  return fc.letrec<{ meant: Meant }>((tie) => ({
    meant: fc.oneof(
      { maxDepth, depthSize: 'large' },
      fc.constantFrom(...leaves),
      fc
        .tuple(fc.constantFrom(...Object.keys(UNARY)), tie('meant'))
        .map((parts) => applied(...parts)),
      fc
        .tuple(fc.constantFrom(...Object.keys(BINARY)), tie('meant'), tie('meant'))
        .map((parts) => applied(...parts)),
    ),
  })).meant;
}
