import type Fraction from 'fraction.js';

import { certaintyText, spokenText, valueText } from '@/lib/content/certainty';
import { num, toRich, type Rich } from '@/lib/text/rich';

import {
  magnitude,
  roundDouble,
  roundFraction,
  sameDecimal,
  terminating,
  writeDecimal,
  type Decimal,
} from './decimal';
import { clamp } from './numbers';
import { certaintyOf, isFraction, type Quantity } from './quantity';
import { fromDouble, numerator } from './rational';

export interface Format {
  /** Significant digits; 4 by default. */
  digits?: number;
  /** Places after the point, instead of significant digits. */
  decimals?: number;
  /** Leaves out the exact form, for table cells. */
  decimalOnly?: boolean;
}

interface Formatted {
  main: Rich;
  /** The decimal that follows an exact form, with its = or ≈. */
  aside?: Rich;
  /** The digits on screen, in words. */
  spoken: string;
}

const LONGEST_FRACTION = 13;
const LONGEST_DECIMAL = 17;
const LEAST_DIGITS = 4;

function show(decimal: Decimal, complete = false): Formatted {
  const { mantissa, power } = writeDecimal(decimal, complete);
  return power === undefined
    ? { main: num(mantissa), spoken: mantissa }
    : { main: num(`${mantissa}×10`, { raised: power }), spoken: spokenText.power(mantissa, power) };
}

function after(sign: string, [first, ...rest]: Rich): Rich {
  return first.kind === 'number'
    ? [{ ...first, text: sign + first.text }, ...rest]
    : [first, ...rest];
}

const related = (relation: string, { main, spoken }: Formatted): Formatted => ({
  main: after(`${relation}\u00a0`, main),
  spoken,
});

/** How many significant digits the format asks of a number of this magnitude. */
function digitCount({ digits = LEAST_DIGITS, decimals }: Format, exponent: number): number {
  return decimals === undefined ? digits : clamp(exponent + 1 + decimals, 1, 15);
}

const countFor = (format: Format, x: number): number =>
  digitCount(format, roundDouble(x, 15).exponent);

/** The digits that every number in [lower, upper] rounds to, if there are enough of them. */
function sharedDigits(lower: number, upper: number, format: Format): Formatted | null {
  if (!Number.isFinite(lower) || !Number.isFinite(upper)) return null;
  const wanted = countFor(format, lower);
  // Ends that straddle a rounding boundary may agree on one digit more.
  const counts = [wanted, wanted + 1];
  for (let count = wanted - 1; count >= LEAST_DIGITS; count--) counts.push(count);
  const agreed = counts.find((n) => sameDecimal(roundDouble(lower, n), roundDouble(upper, n)));
  return agreed ? show(roundDouble(lower, agreed)) : null;
}

function formatEnds(lower: number, upper: number, format: Format): Formatted {
  const end = (x: number, direction: 'down' | 'up'): Formatted | null =>
    Number.isFinite(x) ? show(roundFraction(fromDouble(x), countFor(format, x), direction)) : null;
  const from = end(lower, 'down');
  const to = end(upper, 'up');
  const spoken = spokenText.between(
    from?.spoken ?? spokenText.infinity(-1),
    to?.spoken ?? spokenText.infinity(1),
  );
  if (from && to) {
    return { main: [...after('[', from.main), ...num(',\u00a0'), ...to.main, ...num(']')], spoken };
  }
  if (from) return { ...related('≥', from), spoken };
  if (to) return { ...related('≤', to), spoken };
  return inWords(valueText.undecided);
}

const inWords = (text: string): Formatted => ({ main: toRich(text), spoken: text });

function formatFraction(q: Fraction, format: Format): Formatted {
  const count = digitCount(format, magnitude(q));
  const rounded = (): Formatted => related('≈', show(roundFraction(q, count, 'nearest')));
  const text = q.d > 1n && q.d < 1e12 && q.n < 1e12 ? `${numerator(q)}/${q.d}` : '';
  if (format.decimalOnly || !text || text.length > LONGEST_FRACTION) {
    const whole = terminating(q, LONGEST_DECIMAL);
    return whole ? show(whole, true) : rounded();
  }
  const whole = terminating(q, count);
  const { main: aside, spoken } = whole ? related('=', show(whole, true)) : rounded();
  return { main: num(text), aside, spoken };
}

/** The one way in which a result becomes text. It never prints a digit that is not known. */
export function formatQuantity(quantity: Quantity, format: Format = {}): Formatted {
  switch (quantity.kind) {
    case 'exact': {
      if (isFraction(quantity.value)) return formatFraction(quantity.value, format);
      const { form, lower, upper } = quantity.value;
      const digits = sharedDigits(lower, upper, format);
      const decimal = digits ? related('≈', digits) : formatEnds(lower, upper, format);
      if (format.decimalOnly) return decimal;
      const bracketed = !digits && Number.isFinite(upper - lower);
      return {
        main: form,
        aside: (bracketed ? related('∈', decimal) : decimal).main,
        spoken: decimal.spoken,
      };
    }
    case 'bounds':
      return (
        sharedDigits(quantity.lower, quantity.upper, format) ??
        formatEnds(quantity.lower, quantity.upper, format)
      );
    case 'estimate':
      if (!Number.isFinite(quantity.value)) return inWords(valueText.undecided);
      return related('≈', show(roundDouble(quantity.value, countFor(format, quantity.value))));
    case 'infinite':
      return {
        main: num(quantity.sign > 0 ? '+∞' : '-∞'),
        spoken: spokenText.infinity(quantity.sign),
      };
    case 'none':
      return inWords(valueText[quantity.why]);
  }
}

/** A result's label for screen readers: name, value and badge. */
export function describeQuantity(
  name: string,
  quantity: Quantity,
  { spoken }: Formatted = formatQuantity(quantity),
): string {
  const certainty = certaintyOf(quantity);
  return spokenText.list(name, spoken, certainty && certaintyText[certainty].name);
}
