import type { Atlas } from '@/lib/atlas/atlas';
import { ask } from '@/lib/atlas/query';
import type { Theory } from '@/lib/atlas/theory';

interface Coverage {
  asked: number;
  /** The questions with neither an example nor a proof that there is none. */
  open: string[];
}

function subsets(items: readonly string[], size: number): string[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, i) =>
    subsets(items.slice(i + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

/** Asks every "P but not Q" (one hypothesis) or "P and Q but not R" (two) of distinct properties. */
export function coverage(atlas: Atlas, theory: Theory, hypotheses: number): Coverage {
  const ids = Object.keys(theory.properties);
  const questions = subsets(ids, hypotheses).flatMap((has) =>
    ids.filter((id) => !has.includes(id)).map((lacks) => ({ has, lacks })),
  );
  const open = questions.filter(({ has, lacks }) => {
    const wanted = [...has, lacks].map((property) => ({ property, holds: property !== lacks }));
    return ask(atlas, theory, wanted).kind === 'unrecorded';
  });
  return {
    asked: questions.length,
    open: open.map(({ has, lacks }) => `${has.join(' and ')} but not ${lacks}`),
  };
}
