import { FUNCTION_NAMES } from './tokens';

export interface Selection {
  start: number;
  end: number;
}

/**
 * Types a maths key over the selection. A function brings its brackets, around the selection if
 * there is one, and ")" steps over a bracket that is already waiting.
 */
export function typeKey(
  text: string,
  { start, end }: Selection,
  key: string,
): { text: string; caret: number } {
  const [before, chosen, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const balanced = text.split('(').length === text.split(')').length;
  if (key === ')' && !chosen && after[0] === ')' && balanced) return { text, caret: end + 1 };
  const isFunction = FUNCTION_NAMES.some((name) => name === key);
  const typed = isFunction ? `${key}(${chosen})` : key;
  return {
    text: before + typed + after,
    caret: before.length + typed.length - (isFunction && !chosen ? 1 : 0),
  };
}
