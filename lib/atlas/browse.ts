import type { Atlas } from './atlas';
import type { Counterexample } from './entry';
import type { AtlasParams } from './params';
import { ask, type Answer } from './query';
import { search } from './search';
import type { Literal, Theory } from './theory';

export interface Browsing {
  /** The theory whose chips are offered: the first, until a kind is chosen. */
  theory: Theory;
  wanted: readonly Literal[];
  /** To the conditions if there are any, whatever the search text; otherwise to that text. */
  answer: Answer;
  entries: readonly Counterexample[];
}

export function browse(atlas: Atlas, { q, kind, has, lacks }: AtlasParams): Browsing {
  const theory = atlas.theories.find((one) => one.kind === kind) ?? atlas.theories[0];
  const wanted = [
    ...has.map((property) => ({ property, holds: true })),
    ...lacks.map((property) => ({ property, holds: false })),
  ];
  const answer: Answer = kind
    ? ask(atlas, theory, wanted)
    : { kind: 'examples', entries: atlas.entries };
  const entries = answer.kind === 'examples' ? search(answer.entries, q, atlas.pinyin) : [];
  if (wanted.length > 0) return { theory, wanted, answer, entries };
  // A name that is filed under another kind is still on record.
  const anywhere = entries.length > 0 ? entries : search(atlas.entries, q, atlas.pinyin);
  const found: Answer =
    anywhere.length > 0 ? { kind: 'examples', entries: anywhere } : { kind: 'unrecorded' };
  return { theory, wanted, answer: found, entries };
}
