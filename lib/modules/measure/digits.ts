import { digitsOf, firstSteps, type Address, type Base } from '@/lib/math/address';

export const MOST_DIGITS = 48;
const LEAST_DIGITS = 6;

/** The digits after the point, in the order in which they are written. */
export interface Expansion {
  lead: string;
  period: string;
  /** More of the period, so that a short one is seen to repeat. */
  echo: string;
  /** True when further digits follow that the period does not give. */
  more: boolean;
}

/** True when more of an address is known than is written. */
export function isCutShort(address: Address): boolean {
  const period = address.kind === 'periodic' ? address.period : '';
  return address.path.length + period.length > MOST_DIGITS;
}

/** The point of an address in base 3, or its image in base 2. */
export function expansionOf(address: Address, base: Base): Expansion {
  const lead = digitsOf(firstSteps(address, MOST_DIGITS), base);
  const opening = { lead, period: '', echo: '', more: true };
  if (address.kind === 'cut' || isCutShort(address)) return opening;
  // A gap is the ternary digit 1. All of it has one image, whose digits end there.
  if (address.kind === 'removed') return { ...opening, lead: `${lead}1`, more: base === 3 };
  const start = address.path.length;
  const end = start + address.period.length;
  return {
    lead: lead.slice(0, start),
    period: lead.slice(start, end),
    echo: lead.slice(end, LEAST_DIGITS),
    more: false,
  };
}
