/** What the learner writes about an experiment. */
export interface Caption {
  title: string;
  note: string;
}

export const CAPTION_LIMITS = { title: 60, note: 2000 } as const;

export type CaptionProblem = { kind: 'blank' } | { kind: 'long'; limit: number; excess: number };

/** Counts code points, so that 𝔽 and a rare Chinese character are one character each. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** A title is one line with no space around it. */
export function tidyTitle(title: string): string {
  return title.replace(/[\r\n\t]+/g, ' ').trim();
}

/** Shortens a title that the app suggests, so that it can be saved as it stands. */
export function fitTitle(suggestion: string): string {
  const characters = Array.from(suggestion);
  if (characters.length <= CAPTION_LIMITS.title) return suggestion;
  return `${characters.slice(0, CAPTION_LIMITS.title - 1).join('')}…`;
}

function lengthProblem(text: string, limit: number): CaptionProblem | undefined {
  const excess = characterCount(text) - limit;
  return excess > 0 ? { kind: 'long', limit, excess } : undefined;
}

/** White space, and the zero-width characters that pasted text brings along. */
const BLANK = /^[\s\u200b-\u200f\u2060]*$/;

export function titleProblem(title: string): CaptionProblem | undefined {
  if (BLANK.test(title)) return { kind: 'blank' };
  return lengthProblem(tidyTitle(title), CAPTION_LIMITS.title);
}

export function noteProblem(note: string): CaptionProblem | undefined {
  return lengthProblem(note, CAPTION_LIMITS.note);
}
