import type Fraction from 'fraction.js';

import {
  compareConstants,
  constant,
  foldText,
  readConstant,
  type Constant,
} from '@/lib/expr/constant';
import type { ExprError } from '@/lib/expr/parse';
import { floorDiv, fromDecimal, numerator } from '@/lib/math/rational';

import { stepValue, type Track } from './track';

export type Adjustment = 'clamped' | 'snapped';

export type Refusal =
  | { cause: 'expression'; error: ExprError }
  | { cause: 'unknown-choice' }
  | { cause: 'not-positive' }
  | { cause: 'list-length'; most: number };

type Reading<T> = { ok: true; value: T; adjusted?: Adjustment } | { ok: false; refusal: Refusal };

/** One parameter: how it is typed, linked and checked. */
export interface Field<T> {
  initial: T;
  /** Reads typed or linked text, moving it into range if need be. */
  read(text: string): Reading<T>;
  write(value: T): string;
}

export type NumberField = Field<number> & Track;

type NumberOptions = Track & { initial: number };

/** Reads a constant expression; one outside [min, max] gives the end that it passes. */
function readWithin<T>(
  text: string,
  min: number,
  max: number,
  atEnd: (end: number) => T,
  inside: (value: Constant) => Reading<T>,
): Reading<T> {
  const read = readConstant(text);
  if (!read.ok) return { ok: false, refusal: { cause: 'expression', error: read.error } };
  for (const [end, outside] of [
    [min, -1],
    [max, 1],
  ]) {
    const side = compareConstants(read.value, constant(String(end)));
    // A value that cannot be told from the end might lie beyond it.
    if (side === outside || side === null)
      return { ok: true, value: atEnd(end), adjusted: 'clamped' };
  }
  return inside(read.value);
}

/** A number on a grid of steps. Other values snap to the nearest step, upward on a tie. */
export function real(options: NumberOptions): NumberField {
  const { min, max, step } = options;
  const snap = (x: Fraction): Reading<number> => {
    const steps = x.sub(fromDecimal(min)).div(fromDecimal(step));
    const value = stepValue(
      options,
      Number(floorDiv(2n * numerator(steps) + steps.d, 2n * steps.d)),
    );
    return steps.d === 1n ? { ok: true, value } : { ok: true, value, adjusted: 'snapped' };
  };
  return {
    ...options,
    read: (text) =>
      readWithin(text, min, max, Number, (c) => snap(c.rational ?? fromDecimal(c.approx))),
    write: String,
  };
}

export function integer(options: Omit<NumberOptions, 'step'> & { step?: number }): NumberField {
  return real({ step: 1, ...options });
}

interface PointOptions<T> {
  min: number;
  max: number;
  initial: T;
}

/** In ASCII, unless spelling out each π or raised digit would pass the parser's limits. */
function tidied(text: string): string {
  const folded = foldText(text).trim();
  return readConstant(folded).ok ? folded : text.trim();
}

/** A constant expression such as `0.3`, `1/3` or `pi/2`, kept as its text so that it stays exact. */
export function point({ min, max, initial }: PointOptions<string>): Field<string> {
  return {
    initial,
    read: (text) => readWithin(text, min, max, String, () => ({ ok: true, value: tidied(text) })),
    write: String,
  };
}

/** Chinese parts a list with 、, which is also what its slash key types: 1、3 alone is a third. */
const splitAtPauses = (text: string): string[] =>
  /^[^/]+\/\s*\d+\s*$/.test(foldText(text)) ? [text] : text.split('、');

/** Up to `most` positive steps, parted by commas or semicolons. */
export function stepList({
  min,
  max,
  most,
  initial,
}: PointOptions<readonly string[]> & { most: number }): Field<readonly string[]> {
  const item = point({ min, max, initial: '' });
  return {
    initial,
    read(text) {
      const texts = text
        .split(/[,，;；\n]/)
        .flatMap(splitAtPauses)
        .filter((part) => part.trim());
      if (texts.length < 1 || texts.length > most)
        return { ok: false, refusal: { cause: 'list-length', most } };
      const value: string[] = [];
      let adjusted: Adjustment | undefined;
      for (const part of texts) {
        const reading = item.read(part);
        if (!reading.ok) return reading;
        if (constant(part).bounds.hi <= 0) return { ok: false, refusal: { cause: 'not-positive' } };
        value.push(reading.value);
        adjusted ??= reading.adjusted;
      }
      return { ok: true, value, adjusted };
    },
    write: (steps) => steps.join(','),
  };
}

export function choice<const T extends string | number | boolean>(
  options: readonly T[],
  initial: NoInfer<T>,
): Field<T> {
  return {
    initial,
    read(text) {
      const wanted = text.trim().toLowerCase();
      const value = options.find((option) => String(option).toLowerCase() === wanted);
      return value === undefined
        ? { ok: false, refusal: { cause: 'unknown-choice' } }
        : { ok: true, value };
    },
    write: String,
  };
}

export function flag(initial: boolean): Field<boolean> {
  return choice<boolean>([true, false], initial);
}

/** Text kept just as it was typed. A bad expression stays in its field, beside its error. */
export function freeText(initial: string): Field<string> {
  return { initial, read: (value) => ({ ok: true, value }), write: String };
}

/** A value that may be absent, which an empty field or link parameter says. */
export function nullable<T>(field: Field<T>, initial: T | null = field.initial): Field<T | null> {
  return {
    initial,
    read: (text) => (/^\s*(null)?\s*$/.test(text) ? { ok: true, value: null } : field.read(text)),
    write: (value) => (value === null ? '' : field.write(value)),
  };
}
