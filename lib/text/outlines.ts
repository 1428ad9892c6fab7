import { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import svgpath from 'svgpath';

import { memoise } from '@/lib/math/memoise';
import { clamp } from '@/lib/math/numbers';

/** One path a colour. A colour is a name from the theme. */
export type Outlines = { d: string; color?: string }[];

/** Where an element's coordinates land. MathJax only translates and scales. */
interface Place {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
  color?: string;
  /** Ascending pairs of x and of y, outside which nothing shows. */
  clip?: [number[], number[]];
}

export function elementsOf(node: LiteElement): LiteElement[] {
  return node.children.filter((child) => child instanceof LiteElement);
}

export function numbersIn(list: string): number[] {
  return list.split(/[ ,]+/).map(Number);
}

function moved(place: Place, dx: number, dy: number): Place {
  return { ...place, x: place.x + place.scaleX * dx, y: place.y + place.scaleY * dy };
}

function transformed(place: Place, transform: string): Place {
  const [name, values] = transform.split('(');
  const [u, v] = numbersIn(values);
  if (name === 'translate') return moved(place, u, v ?? 0);
  if (name !== 'scale') throw new Error(`A formula needs the transform ${name}`);
  return { ...place, scaleX: place.scaleX * u, scaleY: place.scaleY * (v ?? u) };
}

/** A shape's first point, and the rest in relative commands, which are the same wherever it stands. */
const glyph = memoise(500, (d: string, scaleX: number, scaleY: number) => {
  const path = svgpath(d).scale(scaleX, scaleY).abs().round(0).rel().toString();
  const [start, x, y] = /^M(-?\d+) ?(-?\d+)/.exec(path)!;
  return { x: Number(x), y: Number(y), rest: path.slice(start.length) };
});

function placed(d: string, { x, y, scaleX, scaleY, clip }: Place): string {
  if (!clip) {
    const shape = glyph(d, scaleX, scaleY);
    return `M${Math.round(x + shape.x)} ${Math.round(y + shape.y)}${shape.rest}`;
  }
  // The straight stretch of a tall bracket or long bar, which clamping clips exactly.
  return svgpath(d)
    .matrix([scaleX, 0, 0, scaleY, x, y])
    .unshort()
    .abs()
    .iterate((segment) => {
      const values = segment as [string, ...number[]];
      for (let i = 1; i < values.length; i++) {
        const [from, to] = clip[values[0] === 'V' || i % 2 === 0 ? 1 : 0];
        values[i] = clamp(values[i] as number, from, to);
      }
    })
    .round(0)
    .toString();
}

function reach(start: number, length: number): number[] {
  return length < 0 ? [start + length, start] : [start, start + length];
}

/** Flattens MathJax's SVG tree, so that a formula is one or two native views and not dozens. */
export function outlinesOf(root: LiteElement): Outlines {
  const byColor = new Map<string | undefined, string>();

  function visit(node: LiteElement, outer: Place): void {
    if (node.kind === 'text')
      throw new Error('A formula holds a character that the TeX font lacks');
    const { d, fill, transform, viewBox, x = 0, y = 0, width, height } = node.attributes;
    const steps: string[] = transform?.match(/\w+\([^)]*/g) ?? [];
    let place = steps.reduce(transformed, outer);
    if (fill && fill !== 'currentColor') place = { ...place, color: fill };
    if (viewBox) {
      const box = moved(place, Number(x), Number(y));
      const [left, top] = numbersIn(viewBox);
      place = moved(box, -left, -top);
      place.clip = [reach(box.x, box.scaleX * width), reach(box.y, box.scaleY * height)];
    }
    const shape = node.kind === 'rect' ? `M${x} ${y}v${height}h${width}v${-height}z` : d;
    if (shape) byColor.set(place.color, (byColor.get(place.color) ?? '') + placed(shape, place));
    for (const child of elementsOf(node)) visit(child, place);
  }

  visit(root, { x: 0, y: 0, scaleX: 1, scaleY: 1 });
  return [...byColor].map(([color, d]) => ({ d, color }));
}
