import { cancel, type Word } from '@/lib/math/free-group';
import { defineParams, type ParamsOf } from '@/lib/params/define';
import { choice, flag, freeText, integer, nullable, type Field } from '@/lib/params/fields';
import { BANACH_STEPS } from '@/lib/records/banach-progress';

import { readWord } from './read-word';

export const CHOICE_STEP = 5;
/** The steps offered as answers to "which one needed choice?". */
export const SUSPECTS = [2, 3, 4, 5, 6] as const;
export type Suspect = (typeof SUSPECTS)[number];

export const MOVES = ['none', 'a', 'b'] as const;
export type Move = (typeof MOVES)[number];

/** Keeps the three integer coordinates on one line of a phone. */
export const MOST_TURNS = 10;

const turns: Field<Word> = {
  initial: 'bAb',
  read(text) {
    const reading = readWord(text);
    if (!reading.ok) return { ok: false, refusal: { cause: 'unknown-choice' } };
    const { reduced } = cancel(reading.word);
    return reduced.length > MOST_TURNS
      ? { ok: true, value: reduced.slice(-MOST_TURNS), adjusted: 'clamped' }
      : { ok: true, value: reduced };
  },
  write: (word) => word || 'e',
};

export const banachParams = defineParams({
  step: integer({ min: 0, max: BANACH_STEPS - 1, initial: 0 }),
  absorbed: flag(false),
  word: freeText('abaABB'),
  shift: choice(MOVES, 'none'),
  depth: integer({ min: 2, max: 6, initial: 5 }),
  turns,
  pole: flag(false),
  rotate: choice(MOVES, 'none'),
  filled: flag(false),
  answer: nullable(choice(SUSPECTS, CHOICE_STEP), null),
});

export type BanachParams = ParamsOf<typeof banachParams>;
