import type { Copy, Rich } from '@/lib/text/rich';

/** `holds` and `fails` answer a yes-or-no question; a `finding` states a result. */
export interface Verdict {
  tone: 'holds' | 'fails' | 'finding' | 'undecided';
  title: Copy;
  reason: Copy;
}

/** The reading that follows a module's results. */
export interface Lesson<P> {
  /** The tempting mistake, always with 似乎. */
  intuition: Rich;
  truth: Rich;
  /** Two or three one-tap settings, each saying what to look for. */
  tries: readonly { title: Copy; lookFor: Copy; params: Partial<P> }[];
  /** Arguments that unfold, a paragraph an item. */
  proofs: readonly { title: Copy; paragraphs: readonly Rich[] }[];
}
