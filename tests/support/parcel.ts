import Fraction from 'fraction.js';

/** JSON that also carries fractions, infinities and NaN from one engine to another. */
export function pack(data: unknown): string {
  return JSON.stringify(data, (_, value) => {
    if (value instanceof Fraction) return { $fraction: value.toFraction() };
    return typeof value === 'number' && !isFinite(value) ? { $number: String(value) } : value;
  });
}

export function unpack(text: string) {
  return JSON.parse(text, (_, value) => {
    if (value?.$fraction) return new Fraction(value.$fraction);
    return value?.$number ? Number(value.$number) : value;
  });
}
