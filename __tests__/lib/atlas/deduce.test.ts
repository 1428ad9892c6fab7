import fc from 'fast-check';

import { chainTo, chainToClash, citedBy, type Step } from '@/lib/atlas/chain';
import { deduce } from '@/lib/atlas/deduce';
import { literalsOf, type Literal, type Theorem, type Theory } from '@/lib/atlas/theory';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { integers } from '@/lib/math/numbers';

const IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

/** A world gives property i the truth value of its ith bit. */
const WORLDS = integers(0, 2 ** IDS.length - 1);

const meets = (world: number, literals: readonly Literal[]): boolean =>
  literals.every(({ property, holds }) => Boolean(world & (1 << IDS.indexOf(property))) === holds);

const obeys = (world: number, { given, gives }: Theorem): boolean =>
  !meets(world, literalsOf(given)) || meets(world, literalsOf(gives));

const literal = fc.record({ property: fc.constantFrom(...IDS), holds: fc.boolean() });

const theorem = fc
  .uniqueArray(literal, { minLength: 2, maxLength: 3, selector: ({ property }) => property })
  .map(([conclusion, ...hypotheses]): Theorem => ({
    id: 'random',
    given: Object.fromEntries(hypotheses.map(({ property, holds }) => [property, holds])),
    gives: { [conclusion.property]: conclusion.holds },
    proof: [],
  }));

const theory = fc.array(theorem, { maxLength: 18, size: 'max' }).map((theorems): Theory => ({
  ...functionTheory,
  properties: Object.fromEntries(IDS.map((id) => [id, { name: id, negation: id, definition: [] }])),
  theorems,
}));

const given = fc.array(literal, { maxLength: 3 });

/** Reads an argument as a strict marker would, and returns the numbers of the lines it rejects. */
function faultsIn(steps: Step[], premises: Literal[]): number[] {
  const follows = (step: Step, i: number): boolean => {
    const lines = citedBy(steps, i).map((line) => line - 1);
    const cited = lines.map((at) => (steps[at] as Extract<Step, { fact: unknown }>).fact);
    const inScope = lines.every((at) =>
      steps.slice(at, i + 1).every(({ depth }) => depth >= steps[at].depth),
    );
    if ('clash' in step) return inScope && !WORLDS.some((world) => meets(world, cited));
    const { ground, property, holds } = step.fact;
    switch (ground.kind) {
      case 'given':
        return premises.some((premise) => premise.property === property && premise.holds === holds);
      case 'supposed':
        return step.depth === (steps[i - 1]?.depth ?? 0) + 1;
      case 'theorem':
        return (
          inScope &&
          WORLDS.every(
            (world) =>
              !obeys(world, ground.theorem) || !meets(world, cited) || meets(world, [step.fact]),
          )
        );
      case 'refutation':
        return (
          'clash' in steps[i - 1] &&
          steps[lines[0]].depth === step.depth + 1 &&
          cited[0].property === property &&
          cited[0].holds !== holds
        );
    }
  };
  return steps.flatMap((step, i) => (follows(step, i) ? [] : i + 1));
}

test('exactly what holds in every model of the theorems is deduced', () => {
  fc.assert(
    fc.property(theory, given, (random, premises) => {
      const models = WORLDS.filter(
        (world) => meets(world, premises) && random.theorems.every((one) => obeys(world, one)),
      );
      const deduction = deduce(random, premises);
      expect(deduction.consistent).toBe(models.length > 0);
      if (!deduction.consistent) return;
      const forced = IDS.map((property) =>
        [true, false].find((holds) => models.every((world) => meets(world, [{ property, holds }]))),
      );
      expect(IDS.map((id) => deduction.facts.get(id)?.holds)).toEqual(forced);
    }),
    { numRuns: 3000 },
  );
});

test('every line of every chain follows from lines above it that are still in force', () => {
  fc.assert(
    fc.property(theory, given, (random, premises) => {
      const deduction = deduce(random, premises);
      const chains = deduction.consistent
        ? [...deduction.facts.values()].map(chainTo)
        : [chainToClash(deduction.clash)];
      expect(chains.flatMap((steps) => faultsIn(steps, premises))).toEqual([]);
    }),
    { numRuns: 3000 },
  );
});

function theoremsIn(steps: Step[]): string[] {
  return steps.flatMap((step) =>
    'fact' in step && step.fact.ground.kind === 'theorem' ? step.fact.ground.theorem.id : [],
  );
}

function factsFrom(conditions: Record<string, boolean>) {
  const deduction = deduce(functionTheory, literalsOf(conditions));
  if (!deduction.consistent) throw new Error('The conditions clash');
  return deduction.facts;
}

test("by Lebesgue's criterion, a bounded function that is not integrable is not continuous a.e.", () => {
  expect(
    factsFrom({ bounded: true, 'riemann-integrable': false }).get('continuous-ae'),
  ).toMatchObject({
    holds: false,
    ground: { theorem: { id: 'lebesgue-criterion' }, contrapositive: true },
  });
});

test('continuity says nothing of monotonicity', () => {
  expect(factsFrom({ continuous: true }).has('monotone')).toBe(false);
});

test('an impossibility is argued forwards from what holds', () => {
  const deduction = deduce(functionTheory, literalsOf({ 'bounded-variation': false, c1: true }));
  expect(!deduction.consistent && theoremsIn(chainToClash(deduction.clash))).toEqual([
    'c1-is-lipschitz',
    'lipschitz-is-absolutely-continuous',
    'absolutely-continuous-has-bounded-variation',
  ]);
});
