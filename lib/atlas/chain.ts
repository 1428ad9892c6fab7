import type { Clash, Fact } from './deduce';

/** One line of an argument. `depth` counts the suppositions in force. */
export type Step = { depth: number } & ({ fact: Fact } | { clash: Clash });

function stepsTo(fact: Fact, depth: number, shown: Set<Fact>): Step[] {
  if (shown.has(fact)) return [];
  shown.add(fact);
  const { ground } = fact;
  const steps: Step[] = [];
  if (ground.kind === 'theorem') {
    steps.push(...ground.from.flatMap((premise) => stepsTo(premise, depth, shown)));
  } else if (ground.kind === 'refutation') {
    // What is shown under a supposition cannot be cited once that has been given up.
    const inside = new Set(shown);
    steps.push(
      ...stepsTo(ground.supposed, depth + 1, inside),
      ...stepsToClash(ground.clash, depth + 1, inside),
    );
  }
  return [...steps, { depth, fact }];
}

function stepsToClash(clash: Clash, depth: number, shown: Set<Fact>): Step[] {
  // A given half goes last, next to the contradiction that it completes.
  const halves = clash[0].ground.kind === 'given' ? [clash[1], clash[0]] : clash;
  return [...halves.flatMap((fact) => stepsTo(fact, depth, shown)), { depth, clash }];
}

/** The argument for a fact, in reading order: every line rests on lines above it. */
export function chainTo(fact: Fact): Step[] {
  return stepsTo(fact, 0, new Set());
}

export function chainToClash(clash: Clash): Step[] {
  return stepsToClash(clash, 0, new Set());
}

function restsOn(step: Step): readonly Fact[] {
  if ('clash' in step) return step.clash;
  const { ground } = step.fact;
  if (ground.kind === 'theorem') return ground.from;
  return ground.kind === 'refutation' ? [ground.supposed] : [];
}

/** The numbers, counted from 1, of the lines that the step at an index cites. */
export function citedBy(steps: readonly Step[], index: number): number[] {
  const above = steps.slice(0, index).map((step) => 'fact' in step && step.fact);
  return restsOn(steps[index])
    .map((fact) => above.lastIndexOf(fact) + 1)
    .sort((a, b) => a - b);
}
