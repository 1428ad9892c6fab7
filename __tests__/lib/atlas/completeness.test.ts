import { coverage } from '@/dev/atlas/coverage';
import { buildAtlas } from '@/lib/atlas/atlas';
import { atlas } from '@/lib/atlas/catalogue';
import { ask } from '@/lib/atlas/query';
import { literalsOf } from '@/lib/atlas/theory';
import { functionTheory } from '@/lib/content/atlas/theories/function';

describe.each(atlas.theories)('for the $kind kind', (theory) => {
  test('every "P but not Q" has an example or a proof that there is none', () => {
    expect(coverage(atlas, theory, 1).open).toEqual([]);
  });

  test('over 90% of "P and Q but not R" are answered', () => {
    const { asked, open } = coverage(atlas, theory, 2);
    expect(open.length / asked).toBeLessThan(0.1);
  });
});

test.each([
  ['continuous monotone', 'absolutely-continuous', 'cantor-function'],
  ['continuous', 'differentiable-ae', 'weierstrass'],
  ['lebesgue-integrable bounded', 'riemann-integrable', 'dirichlet'],
  ['riemann-integrable', 'differentiable-ae', 'thomae'],
  ['has-primitive bounded', 'riemann-integrable', 'volterra'],
  ['absolutely-continuous', 'lipschitz', 'square-root'],
  ['differentiable', 'bounded-variation', 'x2-sin-reciprocal-square'],
  ['smooth', 'analytic', 'flat-function'],
  ['monotone', 'riemann-integrable', 'impossible'],
  ['monotone has-primitive', 'continuous', 'impossible'],
  ['monotone differentiable', 'absolutely-continuous', 'impossible'],
  ['bounded has-primitive', 'lebesgue-integrable', 'impossible'],
  ['bounded differentiable-ae', 'riemann-integrable', 'impossible'],
  ['null', 'countable', 'cantor-set'],
  ['closed nowhere-dense', 'null', 'fat-cantor-set'],
  ['open', 'jordan-measurable', 'small-dense-open-set'],
  ['jordan-measurable', 'borel', 'non-borel-null-set'],
  ['f-sigma', 'g-delta', 'rationals'],
  ['g-delta', 'f-sigma', 'irrationals'],
  ['null', 'meagre', 'null-residual-set'],
  ['meagre', 'measurable', 'nowhere-dense-nonmeasurable'],
  ['closed null', 'nowhere-dense', 'impossible'],
  ['null f-sigma', 'meagre', 'impossible'],
  ['countable g-delta', 'nowhere-dense', 'impossible'],
])('%s but not %s: %s', (has, lacks, expected) => {
  const wanted = [...has.split(' '), lacks].map((property) => ({
    property,
    holds: property !== lacks,
  }));
  const theory = atlas.theories.find(({ properties }) =>
    wanted.every(({ property }) => property in properties),
  )!;
  const answer = ask(atlas, theory, wanted);
  expect(answer.kind === 'examples' ? answer.entries.map(({ id }) => id) : [answer.kind]).toContain(
    expected,
  );
});

test('a missing example makes a question unrecorded, never impossible', () => {
  const smaller = buildAtlas(atlas.theories, [atlas.find('dirichlet')!], {});
  const wanted = literalsOf({ smooth: true, analytic: false });
  expect(ask(smaller, functionTheory, wanted).kind).toBe('unrecorded');
  expect(coverage(smaller, functionTheory, 1).open).toContain('smooth but not analytic');
});
