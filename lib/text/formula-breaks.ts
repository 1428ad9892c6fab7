import { BREAK_MARK, type Rich, type Span } from './rich';
import { widthOf } from './width';

type Formula = Extract<Span, { kind: 'tex' }>;

/** A command or a character, together with what binds it: `\left(`, `\not=`, `:=`, `^+`. */
const TOKEN = /(?:(?:\\(?:left|right|not)(?![a-zA-Z])|[_^]|:(?==))\s*)?(?:\\[a-zA-Z]+|\\.|\S)/g;
const OPENS = /^(?:[_^]?\{|[([]|\\\{|\\(?:left|begin|langle|lfloor|lceil|lvert|lVert)\b)/;
const CLOSES = /^(?:[})\]]|\\\}|\\(?:right|end|rangle|rfloor|rceil|rvert|rVert)\b)/;
const BAR = /^\\?\|$/;
const BLANK = /^(?:[{}]|\\[ ,;])$/;
const STYLE = /^\\(?:text|display)style\b/;

const GAP = /^\\q?quad$/;
const IMPLICATION = /^\\(?:iff|implies|Rightarrow)$/;
const RELATION = /^(?:[=<>]|\\(?:leq?|geq?|neq?|approx|sim|to|subset|subseteq))$/;
const OPERATION = /^(?:[+-]|\\(?:cup|sqcup))$/;
/** Where a formula may break, the best places first. */
const JOINTS = [GAP, IMPLICATION, RELATION, OPERATION];

/** In ems: less than this, such as `f(x)` or `= 1`, gets a line of its own only as a last resort. */
const SHORTEST_LINE = 2.75;

/**
 * Cuts each formula that is wider than `room` ems into lines, as a book does: a displayed one
 * before a sign, and one in running text after it. A line may still be too wide.
 */
export function breakFormulas(rich: Rich, room: number): Rich {
  return rich.flatMap((span): Rich => (span.kind === 'tex' ? linesOf(span, room, JOINTS) : [span]));
}

function linesOf(formula: Formula, room: number, [joint, ...worse]: readonly RegExp[]): Formula[] {
  if (!joint || widthOf([formula]) <= room) return [formula];
  const width = (from: number, to?: number): number => widthOf([slice(formula, from, to)]);
  const starts = [0];
  const cuts = cutsOf(formula, joint).filter((cut) => width(cut) >= SHORTEST_LINE);
  cuts.forEach((cut, i) => {
    const start = starts[starts.length - 1];
    if (width(start, cuts[i + 1]) > room && width(start, cut) >= SHORTEST_LINE) starts.push(cut);
  });
  return starts.flatMap((start, i) => linesOf(slice(formula, start, starts[i + 1]), room, worse));
}

/**
 * The ways to cut in two a line that is still too wide: at the marks that its author left, or else
 * on either side of a sign, however short one half is.
 */
export function halvesOf(formula: Formula): Formula[][] {
  const { tex, display } = formula;
  const halves = (whole: Formula, cut: number): Formula[] =>
    [slice(whole, 0, cut), slice(whole, cut)].map((half) => ({ ...half, display }));
  const atMarks = [...tex.matchAll(BREAK_MARK)].map(({ 0: mark, index }) => {
    const sign = mark === '\\*' ? '\\times ' : '';
    const spelt = tex.slice(0, index) + sign + tex.slice(index + mark.length);
    return halves({ ...formula, tex: spelt }, display ? index : index + sign.length);
  });
  if (atMarks.length > 0) return atMarks;
  const beside = (joint: RegExp): Formula[][] =>
    [formula, { ...formula, display: !display }]
      .flatMap((whole) => cutsOf(whole, joint).map((cut) => halves(whole, cut)))
      .filter((pair) => pair.every(hasTerm));
  return [IMPLICATION, RELATION, OPERATION].map(beside).find((ways) => ways.length > 0) ?? [];
}

function hasTerm({ tex }: Formula): boolean {
  const isTerm = (token: string): boolean =>
    ![BLANK, STYLE, ...JOINTS].some((kind) => kind.test(token));
  return tex.match(TOKEN)?.some(isTerm) ?? false;
}

/** The places of a kind of joint, outside all groups, brackets, bars and environments. */
function cutsOf({ tex, display }: Formula, joint: RegExp): number[] {
  const cuts: number[] = [];
  const open: string[] = [];
  // The sign in `= -1` or `, -1` belongs to its number, and `\dots` takes its height from the next.
  let bound = true;
  for (const { 0: token, index } of tex.matchAll(TOKEN)) {
    if (CLOSES.test(token) || (BAR.test(token) && open[open.length - 1] === token)) open.pop();
    else if (OPENS.test(token) || BAR.test(token)) open.push(token);
    else if (open.length === 0 && joint.test(token)) {
      const end = index + token.length;
      if (joint === GAP) cuts.push(end);
      else if (!bound) cuts.push(display ? index : end);
    }
    bound = token === ',' || token === '\\dots' || JOINTS.some((sign) => sign.test(token));
  }
  return cuts;
}

/** An empty group stands for what was cut off, so that a sign at the cut keeps its spacing. */
function slice(formula: Formula, from: number, to?: number): Formula {
  const { tex, display } = formula;
  const style = from > 0 ? (STYLE.exec(tex)?.[0] ?? '') : '';
  const before = display && from > 0 && !tex.endsWith('quad', from) ? '{}' : '';
  const part = display ? tex.slice(from, to).replace(/\\q?quad$/, '') : tex.slice(from, to);
  return { ...formula, tex: style + before + part + (to === undefined ? '' : '{}') };
}
