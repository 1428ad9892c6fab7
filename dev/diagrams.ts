// Draws the Banach–Tarski schematics in both themes: npm run diagrams
// They use only circles, ellipses and paths without arcs, which every platform's SVG decoder reads.
import { writeFileSync } from 'node:fs';
import svgpath from 'svgpath';

import { palettes, textColor, type ColorName, type Palette } from '@/components/theme/tokens';
import { PIECES, type Piece } from '@/lib/math/free-group';
import { integers } from '@/lib/math/numbers';
import { PIECE_INKS } from '@/lib/modules/banach/pieces';
import { typeset } from '@/lib/text/typeset';

type Place = [x: number, y: number];
/** Some SVG, once it is given a theme. */
type Part = (colors: Palette) => string;

const round = (n: number): number => Number(n.toFixed(1));

function shape(
  tag: string,
  geometry: object,
  paint: { fill?: ColorName; stroke?: ColorName },
): Part {
  return (colors) => {
    const attributes = Object.entries({
      ...geometry,
      fill: paint.fill ? colors[paint.fill] : 'none',
      ...(paint.stroke && { stroke: colors[paint.stroke] }),
    }).map(([name, value]) => `${name}="${typeof value === 'number' ? round(value) : value}"`);
    return `<${tag} ${attributes.join(' ')}/>`;
  };
}

/** A formula as outlines, centred on x with its baseline at y. */
function formula(source: string, [x, y]: Place, color: ColorName = 'ink', size = 15): Part {
  const { width, paths } = typeset(source);
  const d = svgpath(paths.map((path) => path.d).join(''))
    .translate(-width / 2, 0)
    .scale(size / 1000)
    .translate(x, y)
    .round(2);
  return (colors) => `<path d="${d}" fill="${textColor(colors, color)}"/>`;
}

function arrow([x0, y0]: Place, [x1, y1]: Place): Part {
  const heading = Math.atan2(y1 - y0, x1 - x0);
  const barb = (side: number): string =>
    `${round(x1 - 6 * Math.cos(heading + side))} ${round(y1 - 6 * Math.sin(heading + side))}`;
  const d = `M${x0} ${y0}L${x1} ${y1}M${barb(0.5)}L${x1} ${y1}L${barb(-0.5)}`;
  return shape('path', { d, 'stroke-width': 1.2, 'stroke-linecap': 'round' }, { stroke: 'ink3' });
}

/** An even, patternless deal of the four colours. It has nothing to do with the true pieces. */
function dealt(i: number): Piece {
  const mixed = Math.imul(i + 1, 0x9e3779b1);
  return PIECES[Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 30];
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** The near half of a sphere, sprinkled along a Fibonacci spiral. A null leaves a dot out. */
function ball(
  [cx, cy]: Place,
  r: number,
  count: number,
  pieceAt: (i: number) => Piece | null,
): Part[] {
  const dots = integers(0, count - 1).flatMap((i) => {
    const piece = pieceAt(i);
    const height = 1 - (0.84 * (i + 0.5)) / count;
    const reach = 0.97 * r * Math.sqrt(1 - height * height);
    const dot = {
      cx: cx + reach * Math.cos(i * GOLDEN_ANGLE),
      cy: cy + reach * Math.sin(i * GOLDEN_ANGLE),
      r: (r / Math.sqrt(count)) * (0.28 + 0.42 * height),
    };
    return piece ? [shape('circle', dot, { fill: PIECE_INKS[piece] })] : [];
  });
  return [shape('circle', { cx, cy, r }, { stroke: 'outline' }), ...dots];
}

const firstCopy = (i: number): Piece => (dealt(i) === 1 ? 1 : 2);
const secondCopy = (i: number): Piece => (dealt(i) === 3 ? 3 : 4);

const doubling: Part[] = [
  ...ball([80, 135], 62, 300, dealt),
  arrow([152, 116], [202, 92]),
  arrow([152, 154], [202, 178]),
  ...ball([270, 68], 62, 300, firstCopy),
  ...ball([270, 202], 62, 300, secondCopy),
  formula('V', [80, 218]),
  formula('V', [346, 73]),
  formula('V', [346, 207]),
];

const CHOSEN = [3, 9, 1, 6, 11];

const representatives: Part[] = [
  shape('ellipse', { cx: 324, cy: 148, rx: 28, ry: 116 }, { fill: 'sunken', stroke: 'outline' }),
  formula('M', [324, 22], 'ink', 18),
  ...CHOSEN.flatMap((chosen, row) => {
    const cy = 64 + 36 * row;
    const at = (i: number): number => 22 + 17 * i;
    return [
      shape('path', { d: `M8 ${cy + 18}H262` }, { stroke: 'line' }),
      ...integers(0, 12).map((i) =>
        // A representative is e·m, and e lies in the first piece.
        shape(
          'circle',
          { cx: at(i), cy, r: 3.4 },
          { fill: PIECE_INKS[i === chosen ? 1 : dealt(13 * row + i)] },
        ),
      ),
      shape('circle', { cx: at(chosen), cy, r: 8, 'stroke-width': 1.5 }, { stroke: 'ink' }),
      formula('\\cdots', [248, cy + 4], 'ink3'),
      arrow([270, cy], [312, cy]),
      shape('circle', { cx: 324, cy, r: 4.5 }, { fill: PIECE_INKS[1] }),
    ];
  }),
  formula('S^2\\setminus D', [130, 26], 'ink', 18),
  formula('\\vdots', [130, 250], 'ink3'),
  formula('\\vdots', [324, 244], 'ink3'),
];

const reassembly: Part[] = [
  ...ball([52, 135], 48, 220, dealt),
  formula('V', [52, 204]),
  ...PIECES.flatMap((piece) => {
    const y = 36 + 66 * (piece - 1);
    const copy = piece <= 2 ? 69 : 201;
    const inward = Math.sign(copy - y);
    return [
      arrow([104, 135 + 0.3 * (y - 135)], [136, 135 + 0.82 * (y - 135)].map(round) as Place),
      ...ball([170, y], 29, 150, (i) => (dealt(i) === piece ? piece : null)),
      arrow([206, y + 4 * inward], [242, copy - 17 * inward]),
      formula(['e', 'a', 'e', 'b'][piece - 1], [226, y + (inward > 0 ? 2 : 8)], PIECE_INKS[piece]),
    ];
  }),
  ...ball([294, 69], 48, 220, firstCopy),
  ...ball([294, 201], 48, 220, secondCopy),
  formula('V', [294, 134]),
  formula('V', [294, 266]),
];

for (const [name, parts] of Object.entries({ doubling, representatives, reassembly })) {
  for (const [scheme, colors] of Object.entries(palettes)) {
    const body = parts.map((part) => part(colors)).join('');
    // A decoder that makes a bitmap takes its size from `width` and `height`.
    writeFileSync(
      `assets/diagrams/${name}-${scheme}.svg`,
      `<svg xmlns="http://www.w3.org/2000/svg" width="1440" height="1080" viewBox="0 0 360 270">${body}</svg>\n`,
    );
  }
}
