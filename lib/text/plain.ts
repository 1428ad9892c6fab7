import { toRich, type Copy, type Span } from './rich';
import { typeset } from './typeset';

function read(span: Span): string {
  if (span.kind === 'tex') return typeset(span.tex, span.display).text;
  if (span.kind === 'text') return span.text;
  return (
    span.text + (span.lowered ? `_${span.lowered}` : '') + (span.raised ? `^${span.raised}` : '')
  );
}

/** Rich text as a screen reader should hear it. */
export function plain(copy: Copy): string {
  return toRich(copy).map(read).join('');
}
