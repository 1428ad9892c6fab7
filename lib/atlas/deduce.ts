import { oncePer } from '@/lib/math/memoise';

import { literalsOf, opposite, type Literal, type Theorem, type Theory } from './theory';

export type Ground =
  | { kind: 'given' }
  | { kind: 'supposed' }
  /** By contraposition, the failure of a conclusion refutes the one hypothesis left in doubt. */
  | { kind: 'theorem'; theorem: Theorem; contrapositive: boolean; from: readonly Fact[] }
  /** Supposing the opposite leads to a clash. */
  | { kind: 'refutation'; supposed: Fact; clash: Clash };

export interface Fact extends Literal {
  ground: Ground;
}

/** Two facts that deny each other. */
export type Clash = readonly [Fact, Fact];

/** What is known, by property. */
export type Facts = ReadonlyMap<string, Fact>;

type Deduction = { consistent: true; facts: Facts } | { consistent: false; clash: Clash };

/** At least one of the literals is true. The theorem's conclusion comes first. */
interface Clause {
  theorem: Theorem;
  literals: readonly Literal[];
}

const clausesOf = oncePer((theory: Theory): Clause[] =>
  theory.theorems.flatMap((theorem) =>
    literalsOf(theorem.gives).map((conclusion) => ({
      theorem,
      literals: [conclusion, ...literalsOf(theorem.given).map(opposite)],
    })),
  ),
);

/** The literal that a clause forces once all its others are false; if all are, its conclusion. */
function forcedBy({ theorem, literals }: Clause, facts: Facts): Fact | null {
  let open: Literal | undefined;
  for (const literal of literals) {
    const known = facts.get(literal.property);
    if (known ? known.holds === literal.holds : open) return null;
    if (!known) open = literal;
  }
  const forced = open ?? literals[0];
  const from = literals.flatMap((other) => (other === forced ? [] : facts.get(other.property)!));
  const contrapositive = forced !== literals[0];
  return { ...forced, ground: { kind: 'theorem', theorem, contrapositive, from } };
}

/** Adds `news` to `facts` with all that they force. It goes breadth first, to keep chains short. */
function propagate(clauses: Clause[], facts: Map<string, Fact>, news: Fact[]): Clash | null {
  if (news.length === 0) return null;
  for (const fact of news) {
    const known = facts.get(fact.property);
    if (!known) facts.set(fact.property, fact);
    else if (known.holds !== fact.holds) return [fact, known];
  }
  const forced = clauses.map((clause) => forcedBy(clause, facts)).filter((fact) => fact !== null);
  return propagate(clauses, facts, forced);
}

/** Proves a literal by contradiction, if it follows from the facts. */
function prove(clauses: Clause[], facts: Facts, literal: Literal): Fact | null {
  const supposed: Fact = { ...opposite(literal), ground: { kind: 'supposed' } };
  const clash = findClash(clauses, new Map(facts), [supposed]);
  return clash && { ...literal, ground: { kind: 'refutation', supposed, clash } };
}

/**
 * The Davis–Putnam–Logemann–Loveland search: it finds a clash exactly when no assignment satisfies
 * every clause. If letting each unknown property fail satisfies them, that is such an assignment.
 * Otherwise it splits on a property of a clause left unsatisfied.
 */
function findClash(clauses: Clause[], facts: Map<string, Fact>, news: Fact[]): Clash | null {
  const clash = propagate(clauses, facts, news);
  if (clash) return clash;
  const open = clauses
    .find(({ literals }) => literals.every((l) => l.holds !== !!facts.get(l.property)?.holds))
    ?.literals.find(({ property }) => !facts.has(property));
  const denial = open && prove(clauses, facts, opposite(open));
  return denial ? findClash(clauses, facts, [denial]) : null;
}

/** Every literal that follows from the given ones by the theory's theorems, each with its ground. */
export function deduce(theory: Theory, given: readonly Literal[]): Deduction {
  const clauses = clausesOf(theory);
  const facts = new Map<string, Fact>();
  // What holds goes first, so that an argument runs forwards wherever it can.
  for (const holds of [true, false]) {
    const news = given
      .filter((literal) => literal.holds === holds)
      .map(({ property }): Fact => ({ property, holds, ground: { kind: 'given' } }));
    const clash = findClash(clauses, facts, news);
    if (clash) return { consistent: false, clash };
  }
  for (const property of Object.keys(theory.properties)) {
    if (facts.has(property)) continue;
    const fact =
      prove(clauses, facts, { property, holds: false }) ??
      prove(clauses, facts, { property, holds: true });
    if (fact) propagate(clauses, facts, [fact]);
  }
  return { consistent: true, facts };
}
