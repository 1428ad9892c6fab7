import Fraction from 'fraction.js';

import { factsOf } from '@/lib/atlas/atlas';
import { atlas } from '@/lib/atlas/catalogue';
import { mapText } from '@/lib/content/convergence/map';
import { builtIn } from '@/lib/modules/convergence/built-in';
import { BUILT_IN_IDS, MODES } from '@/lib/modules/convergence/ids';
import { implications } from '@/lib/modules/convergence/implications';
import { mapFigure } from '@/lib/modules/convergence/map-figure';
import { convergenceParams } from '@/lib/modules/convergence/params';

const ALWAYS = ['pointwise ae', 'uniform pointwise', 'uniform ae', 'uniform measure', 'lp measure'];
const FINITE_ONLY = ['pointwise measure', 'ae measure', 'uniform lp'];
const EXPONENTS = [1, 2.5, 4].map((p) => new Fraction(p));

describe.each([true, false])('when it is %s that the measure is finite', (finite) => {
  const pairs = implications(finite);

  test('exactly the textbook implications hold, of twenty', () => {
    expect(pairs).toHaveLength(20);
    const proven = pairs.flatMap((pair) =>
      pair.holds ? [[`${pair.from} ${pair.to}`, pair.needsFiniteMeasure]] : [],
    );
    const expected = [
      ...ALWAYS.map((name) => [name, false]),
      ...(finite ? FINITE_ONLY.map((name) => [name, true]) : []),
    ];
    expect(proven.sort()).toEqual(expected.sort());
  });

  test('every other pair loads a sequence whose matrix refutes it, whatever p is', () => {
    for (const pair of pairs.filter((each) => !each.holds)) {
      const sequence = builtIn(pair.refutation.sequence, convergenceParams.defaults);
      for (const p of EXPONENTS)
        expect(sequence.holds(p)).toMatchObject({ [pair.from]: true, [pair.to]: false });
      expect(pair.refutation.extended).toBe(!finite && sequence.end === 1);
      if (finite) expect(sequence.end).toBe(1);
    }
  });

  test('the map shows Riesz’s theorem, and Egorov’s only for finite measure', () => {
    const { x, y, draw } = mapFigure(pairs, pairs[0]);
    const { layers } = draw({ x, y, width: 300, height: 180, columns: 200, moving: false });
    const labels = layers.flatMap((layer) => (layer.kind === 'label' ? [layer.text] : []));
    expect(labels).toContain(mapText.converses.riesz);
    expect(labels.includes(mapText.converses.egorov)).toBe(finite);
    expect(labels).not.toContain(undefined);
  });
});

test('the atlas deduces for each shared sequence the ticks that the matrix shows', () => {
  const shared = BUILT_IN_IDS.flatMap((id) =>
    atlas
      .inModule('convergence')
      .filter(({ module }) => module?.query?.sequence === id)
      .map(({ profile }) => ({ id, profile })),
  );
  expect(shared.length).toBeGreaterThanOrEqual(6);
  for (const { id, profile } of shared) {
    const deduced = Object.fromEntries(
      MODES.map((mode) => [mode, factsOf(profile!).get(mode)?.holds]),
    );
    for (const p of EXPONENTS)
      expect(builtIn(id, convergenceParams.defaults).holds(p)).toEqual(deduced);
  }
});
