import { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { HTMLDocument } from 'mathjax-full/js/handlers/html/HTMLDocument.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/color/ColorConfiguration.js';
import { SVG } from 'mathjax-full/js/output/svg.js';
import svgpath from 'svgpath';

/** A formula as outlines, in thousandths of an em, with y downward and the baseline at 0. */
export interface Typeset {
  width: number;
  /** The whole height, of which `depth` lies below the baseline. */
  height: number;
  depth: number;
  /** One path a colour. A colour is a name from the theme. */
  paths: { d: string; color?: string }[];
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

const elementsOf = (node: LiteElement): LiteElement[] =>
  node.children.filter((child) => child instanceof LiteElement);

const numbers = (list: string): number[] => list.split(' ').map(Number);

interface Outline {
  path: ReturnType<typeof svgpath>;
  color: string;
}

function outlinesOf(node: LiteElement, inherited: string): Outline[] {
  const { d, fill, transform, viewBox, ...box } = node.attributes;
  const [x, y, width, height] = [box.x, box.y, box.width, box.height].map((n) => Number(n ?? 0));
  const color: string = fill ?? inherited;
  if (node.kind === 'text') throw new Error('A formula holds a character that the TeX font lacks');
  const shape = node.kind === 'rect' ? `M${x} ${y}v${height}h${width}v${-height}z` : d;
  const outlines = shape
    ? [{ path: svgpath(shape), color }]
    : elementsOf(node).flatMap((child) => outlinesOf(child, color));
  for (const { path } of outlines) {
    if (transform) path.transform(transform);
    if (viewBox) {
      // The straight stretch of a tall bracket or long bar, which clamping clips exactly.
      const [left, top] = numbers(viewBox);
      path
        .translate(x - left, y - top)
        .unshort()
        .abs()
        .iterate((segment) => {
          const values = segment as [string, ...number[]];
          for (let i = 1; i < values.length; i++) {
            const [from, size] = values[0] === 'V' || i % 2 === 0 ? [y, height] : [x, width];
            values[i] = Math.min(from + size, Math.max(from, values[i] as number));
          }
        });
    }
  }
  return outlines;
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
  const svg = convert(source, display);
  const [, top, width, height] = numbers(svg.attributes.viewBox);
  const byColor = new Map<string, string>();
  for (const { path, color } of outlinesOf(elementsOf(svg)[0], 'currentColor')) {
    byColor.set(color, (byColor.get(color) ?? '') + path.abs().round(0).toString());
  }
  const paths = [...byColor].map(([color, d]) => (color === 'currentColor' ? { d } : { d, color }));
  return { width, height, depth: height + top, paths, text: readingOf(svg) };
}

const CACHE_SIZE = 600;
const cache = new Map<string, Typeset>();

/** Throws on bad TeX, which is always the app's own: users' text never gets here. */
export function typeset(source: string, display = false): Typeset {
  const key = display ? `$${source}` : source;
  let formula = cache.get(key);
  if (!formula) {
    if (cache.size >= CACHE_SIZE) cache.clear();
    cache.set(key, (formula = build(source, display)));
  }
  return formula;
}
