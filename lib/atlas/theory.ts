import type { Copy, Rich } from '@/lib/text/rich';

export const KINDS = ['function', 'set', 'sequence'] as const;

export type Kind = (typeof KINDS)[number];

export interface Property {
  name: Copy;
  /** How its failure is said, which is not always the name with a prefix. */
  negation: Copy;
  definition: Rich;
}

/** Properties, each said to hold or to fail. */
type Conditions<P extends string = string> = { readonly [K in P]?: boolean };

/** An implication. Its statement is worded from `given` and `gives`, so it says what is deduced. */
export interface Theorem<P extends string = string> {
  id: string;
  /** Only where a course knows it by name. */
  name?: string;
  given: Conditions<P>;
  gives: Conditions<P>;
  /** A paragraph an item. */
  proof: readonly Rich[];
}

/** All that the atlas can say of one kind of object. */
export interface Theory<P extends string = string> {
  kind: Kind;
  name: string;
  /** The objects that the theorems speak of, as a noun phrase. */
  scope: Rich;
  /** In the order of their chips. */
  properties: Readonly<Record<P, Property>>;
  theorems: readonly Theorem<NoInfer<P>>[];
}

/** Takes the property ids from `properties`, so that the compiler checks theorems and traits. */
export function defineTheory<P extends string>(theory: Theory<P>): Theory<P> {
  return theory;
}

export interface Literal {
  property: string;
  holds: boolean;
}

export function literalsOf(conditions: Conditions): Literal[] {
  return Object.entries(conditions).map(([property, holds]) => ({ property, holds: !!holds }));
}

export function opposite({ property, holds }: Literal): Literal {
  return { property, holds: !holds };
}

export function wordFor(theory: Theory, { property, holds }: Literal): Copy {
  const { name, negation } = theory.properties[property];
  return holds ? name : negation;
}
