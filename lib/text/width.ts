import { toRich, type Copy, type Span } from './rich';
import { typeset } from './typeset';

/** TeX's letters look as large as the Chinese around them at this ratio. */
export const MATH_SCALE = 1.1;

/** The size of an exponent or index, relative to its base. */
export const SCRIPT_SCALE = 0.72;

/** Advances in the formulas' face, in ems, where they are not a digit's. */
const ADVANCES: Record<string, number> = Object.fromEntries([
  ...[...' \u00a0.,[]'].map((character) => [character, 0.278]),
  ...[...'fil'].map((character) => [character, 0.306]),
  ...[...'rt'].map((character) => [character, 0.392]),
  ...[...'−+×=≈≤≥∈'].map((character) => [character, 0.778]),
]);

function advanceOf(text = ''): number {
  let width = 0;
  for (const character of text) width += ADVANCES[character] ?? (character > '~' ? 1 : 0.5);
  return width;
}

function spanWidth(span: Span): number {
  if (span.kind === 'text') return advanceOf(span.text);
  if (span.kind === 'tex') return (MATH_SCALE * typeset(span.tex, span.display).width) / 1000;
  const scripts = advanceOf(span.raised) + advanceOf(span.lowered);
  return MATH_SCALE * (advanceOf(span.text) + SCRIPT_SCALE * scripts);
}

/**
 * The width of text on one line, in ems, for layouts that cannot wait for it to be measured. It is
 * right for numbers, formulas and Chinese, and rough for Latin letters.
 */
export function widthOf(copy: Copy): number {
  return toRich(copy).reduce((width, span) => width + spanWidth(span), 0);
}
