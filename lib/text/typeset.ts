import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { HTMLDocument } from 'mathjax-full/js/handlers/html/HTMLDocument.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/color/ColorConfiguration.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

import { memoise } from '@/lib/math/memoise';

import { elementsOf, numbersIn, outlinesOf, type Outlines } from './outlines';
import { BREAK_MARK } from './rich';

/** A formula as outlines, in thousandths of an em, with y downward and the baseline at 0. */
interface Typeset {
  width: number;
  /** The whole height, of which `depth` lies below the baseline. */
  height: number;
  depth: number;
  paths: Outlines;
  /** A linear reading, for screen readers. */
  text: string;
}

let engine: HTMLDocument<LiteElement, unknown, unknown> | undefined;

function convert(source: string, display: boolean): LiteElement {
  if (!engine) {
    const adaptor = liteAdaptor();
    const formatError = (_jax: unknown, error: { message: string }): never => {
      throw new Error(error.message);
    };
    engine = new HTMLDocument<LiteElement, unknown, unknown>(adaptor.createDocument(), adaptor, {
      InputJax: new TeX({ packages: ['base', 'ams', 'color'], formatError, maxBuffer: 1e5 }),
      OutputJax: new SVG({ fontCache: 'none' }),
    });
  }
  return elementsOf(engine.convert(source, { display }) as LiteElement)[0];
}

const JOINERS: Record<string, string[]> = {
  mfrac: ['/'],
  msup: ['^'],
  msub: ['_'],
  munder: ['_'],
  msubsup: ['^', '_'],
  munderover: ['_', '^'],
};

function readingOf(node: LiteElement): string {
  const { 'data-c': code, 'data-mml-node': role } = node.attributes;
  if (code) {
    const point = parseInt(code, 16);
    // Italic letters have code points of their own, above U+FFFF.
    return String.fromCodePoint(point).normalize(point > 0xffff ? 'NFKC' : 'NFC');
  }
  const parts = elementsOf(node).map(readingOf).filter(Boolean);
  const grouped = parts.map((part) => (/.[−+/=→∈,]/.test(part) ? `(${part})` : part));
  if (role === 'msqrt') return `√${grouped[0]}`;
  const joiners = JOINERS[role];
  return joiners
    ? grouped.map((part, i) => (joiners[i - 1] ?? '') + part).join('')
    : parts.join('');
}

function build(source: string, display: boolean): Typeset {
  const svg = convert(source.replace(BREAK_MARK, ' '), display);
  const [, top, width, height] = numbersIn(svg.attributes.viewBox);
  const paths = outlinesOf(elementsOf(svg)[0]);
  return { width, height, depth: height + top, paths, text: readingOf(svg) };
}

const built = memoise(600, build, (source, display) => (display ? `$${source}` : source));

/** Throws on bad TeX, which is always the app's own: users' text never gets here. */
export function typeset(source: string, display = false): Typeset {
  return built(source, display);
}
