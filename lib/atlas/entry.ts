import type { ModuleId } from '@/lib/modules/ids';
import type { Copy, Rich } from '@/lib/text/rich';

import type { Literal, Theory } from './theory';
import type { EntryView } from './views/view';

export type Topic =
  'continuity' | 'derivative' | 'integral' | 'series' | 'measure' | 'convergence' | 'multivariable';

export interface Trait extends Literal {
  reason: Rich;
}

/** What an entry states of its object. Everything else is deduced, or stays unknown. */
export interface Profile {
  theory: Theory;
  /** The object that the traits describe, where it is a restriction or a shift of the entry's. */
  subject?: Rich;
  traits: readonly Trait[];
}

export interface Counterexample {
  /** The name of its file, and its address under /atlas. */
  id: string;
  name: Copy;
  /** Other Chinese names, Latin names, and formulas as people type them. */
  aliases: readonly string[];
  topic: Topic;
  /** Its surprise in one short line, without a full stop. */
  point: Copy;
  /** The false statement that it refutes, as a whole sentence. */
  claim: Rich;
  /** A paragraph an item, as is the proof. */
  construction: readonly Rich[];
  proof: readonly Rich[];
  /** The hypothesis that would make the claim true. */
  repair: Rich;
  /** Absent where the object is of no kind, such as a series or a function of two variables. */
  profile?: Profile;
  view: EntryView;
  /** Ids of entries. Each links back by itself. */
  related: readonly string[];
  /** The module that explores it further, with the link parameters that open it there. */
  module?: { id: ModuleId; query?: Readonly<Record<string, string>> };
}

type Stated = Omit<Trait, 'property'>;

export function holds(reason: Rich): Stated {
  return { holds: true, reason };
}

export function fails(reason: Rich): Stated {
  return { holds: false, reason };
}

/** The first three traits appear in the entry's row, so put the telling ones first. */
export function profile<P extends string>(
  theory: Theory<P>,
  stated: { readonly [K in NoInfer<P>]?: Stated },
  subject?: Rich,
): Profile {
  const traits = Object.entries(stated as Record<string, Stated>).map(([property, trait]) => ({
    property,
    ...trait,
  }));
  return { theory, subject, traits };
}
