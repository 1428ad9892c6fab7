// What `lib/` answers to each row of `tests/reference/`. It needs no Jest, so Hermes can run it.
import Fraction from 'fraction.js';

import { membershipVerdict } from '@/lib/content/measure/address';
import { constant } from '@/lib/expr/constant';
import { valueAt } from '@/lib/expr/evaluate';
import { parse } from '@/lib/expr/parse';
import { sample } from '@/lib/expr/sample';
import { builtInSums } from '@/lib/integration/built-in';
import { darbouxSums } from '@/lib/integration/darboux';
import { typedIntegrand } from '@/lib/integration/integrand';
import { integralOf } from '@/lib/integration/verdict';
import { volumeOf } from '@/lib/integration/volume';
import { digitsOf } from '@/lib/math/address';
import { boxCover } from '@/lib/math/box-count';
import { fatCantor, pieceLengths, stageLength, stagePieces } from '@/lib/math/cantor';
import { finish } from '@/lib/math/task';
import { analyse as analyseSequence } from '@/lib/modules/convergence/analyse';
import { builtIn } from '@/lib/modules/convergence/built-in';
import { toQuantity, typedPoint } from '@/lib/modules/convergence/closed-form';
import { MODES } from '@/lib/modules/convergence/ids';
import { convergenceParams } from '@/lib/modules/convergence/params';
import { analyse as analyseFractal } from '@/lib/modules/fractal/analyse';
import { fractalParams } from '@/lib/modules/fractal/params';
import { probeAt } from '@/lib/modules/measure/probe';
import { readingsAt } from '@/lib/modules/pathological/readings';
import { midpointVolume } from '@/lib/modules/workbench/volumes';
import boxcount from '@/tests/reference/boxcount.json';
import cantor from '@/tests/reference/cantor.json';
import convergence from '@/tests/reference/convergence.json';
import darboux from '@/tests/reference/darboux.json';
import expressions from '@/tests/reference/expressions.json';
import thomae from '@/tests/reference/thomae.json';
import verdicts from '@/tests/reference/verdicts.json';
import volume from '@/tests/reference/volume.json';
import quotients from '@/tests/reference/weierstrass_quotients.json';
import values from '@/tests/reference/weierstrass_values.json';

import { resultsOf } from './integration';

const table = (rows, answer) => ({ rows, answer });
const cantorRows = (kind) => cantor.cases.filter((row) => row.kind === kind);
const integrandOf = ({ expr, a, b }) => typedIntegrand(expr, a, b);
const seriesOf = ({ a, N }) => ({ a: Number(a), N: N === 'inf' ? Infinity : N });

export const tables = {
  boxes: table(boxcount.cases, ({ shape, level, grid, k }) => ({
    count: boxCover(shape, level, grid, k).count,
    slope: analyseFractal(
      fractalParams.change(fractalParams.defaults, { shape, level, grid, kMax: k }),
    ).slope,
  })),

  cantorPoints: table(cantorRows('point'), ({ x }) => {
    const { address, standing, image } = probeAt(x);
    const period = address.kind === 'periodic' ? `(${address.period})` : '';
    return {
      inSet: membershipVerdict(standing).tone === 'holds',
      removedAt: standing.kind === 'removed' ? standing.level : null,
      digits: digitsOf(address.path + period, 3),
      image: image.fraction.toFraction(),
    };
  }),

  fatCantorSets: table(cantorRows('fat'), ({ r, level }) => {
    const set = fatCantor(new Fraction(r));
    return {
      piece: set.piece(level).toFraction(),
      count: stagePieces(pieceLengths(set, level))[level].length / 2,
      length: stageLength(set, level).toFraction(),
      measure: set.measure.toFraction(),
    };
  }),

  sequences: table(convergence.cases, (row) => {
    const query = Object.entries(row).map(([name, value]) => [name, String(value)]);
    const { params, remarks } = convergenceParams.fromQuery(Object.fromEntries(query));
    const { gauges, holds } = analyseSequence(row.sequence, params);
    const atX = toQuantity(builtIn(row.sequence, params).valueAt(row.n, typedPoint(row.x)));
    return { remarks, gauges, atX, modes: MODES.filter((mode) => holds[mode]) };
  }),

  darboux: table(darboux.cases, (row) => ({
    passes: resultsOf(darbouxSums(integrandOf(row), row.n)).map(({ upper, lower }) => ({
      upper,
      lower,
    })),
    integral: finish(integralOf(integrandOf(row))).lebesgue,
  })),

  expressions: table(expressions.cases, ({ text, x }) => {
    const parsed = parse(text);
    if (!parsed.ok) return { errorAt: parsed.error.at };
    const { kind, bounds } = valueAt(parsed.expr, constant(x));
    return { kind, bounds, sampled: sample(parsed.expr, Float64Array.of(constant(x).approx))[0] };
  }),

  thomae: table(thomae.cases, ({ a, b, n }) => {
    const { upper, lower, cells } = builtInSums('thomae', constant(a), constant(b), n);
    return { upper, lower, leastSup: Math.min(...cells.supHi) };
  }),

  verdicts: table(verdicts.cases, (row) => {
    const { verdict, lebesgue } = finish(integralOf(integrandOf(row)));
    return { kind: verdict.kind, lebesgue };
  }),

  volumes: table(volume.cases, (row) => ({
    volume: finish(volumeOf(integrandOf(row), row.method)).volume,
    midpoint: finish(midpointVolume(integrandOf(row), row.method, row.n)).volume,
  })),

  weierstrassValues: table(values.cases, (row) => readingsAt(row.x, row.b).value(seriesOf(row))),

  weierstrassQuotients: table(quotients.cases, (row) => {
    const read = readingsAt(row.x0, row.b).quotients(row.k);
    return ['forward', 'backward', 'central'].map((side) => read[side](seriesOf(row)));
  }),
};

export const answerAll = () =>
  Object.fromEntries(
    Object.entries(tables).map(([name, { rows, answer }]) => [name, rows.map(answer)]),
  );
