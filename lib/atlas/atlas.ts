import { oncePer } from '@/lib/math/memoise';
import type { SavableId } from '@/lib/modules/ids';

import { deduce, type Facts } from './deduce';
import type { Counterexample, Profile } from './entry';
import { KINDS, type Theory } from './theory';

/** By entry id, the syllables of its point and then of each of its names. */
export type Pinyin = Readonly<Record<string, readonly string[]>>;

export interface Atlas {
  theories: readonly Theory[];
  /** The most linked first, which puts the classics on top. */
  entries: readonly Counterexample[];
  pinyin: Pinyin;
  find(id: string): Counterexample | undefined;
  /** The entries that it names, then those that name it. */
  relatedTo(entry: Counterexample): Counterexample[];
  inModule(id: SavableId): Counterexample[];
}

export function buildAtlas(
  theories: readonly Theory[],
  unsorted: readonly Counterexample[],
  pinyin: Pinyin,
): Atlas {
  const byId = new Map(unsorted.map((entry) => [entry.id, entry]));
  const links = new Map(unsorted.map(({ id, related }) => [id, new Set(related)]));
  for (const { id, related } of unsorted) related.forEach((other) => links.get(other)?.add(id));
  const linksOf = ({ id }: Counterexample): Set<string> => links.get(id)!;

  const entries = [...unsorted].sort(
    (a, b) => linksOf(b).size - linksOf(a).size || (a.id < b.id ? -1 : 1),
  );
  return {
    theories: KINDS.flatMap((kind) => theories.filter((theory) => theory.kind === kind)),
    entries,
    pinyin,
    find: (id) => byId.get(id),
    relatedTo: (entry) => [...linksOf(entry)].flatMap((id) => byId.get(id) ?? []),
    inModule: (id) => entries.filter((entry) => entry.module?.id === id),
  };
}

/** A profile's stated and deduced traits. One that contradicts a theorem claims nothing. */
export const factsOf = oncePer(({ theory, traits }: Profile): Facts => {
  const deduction = deduce(theory, traits);
  return deduction.consistent ? deduction.facts : new Map();
});
