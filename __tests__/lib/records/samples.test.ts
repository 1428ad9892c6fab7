import { banachParams } from '@/lib/modules/banach/params';
import { convergenceParams } from '@/lib/modules/convergence/params';
import { fractalParams } from '@/lib/modules/fractal/params';
import { integralParams as integral } from '@/lib/modules/integral/params';
import { measureParams } from '@/lib/modules/measure/params';
import { pathologicalParams } from '@/lib/modules/pathological/params';
import { workbenchParams as workbench } from '@/lib/modules/workbench/params';
import stored from '@/tests/fixtures/store-v1.json';

const definitions = {
  banach: banachParams,
  convergence: convergenceParams,
  fractal: fractalParams,
  integral,
  measure: measureParams,
  pathological: pathologicalParams,
  workbench,
};

test.each(Object.keys(definitions))('%s accepts its parameters from the stored sample', (id) => {
  const { params } = stored.experiments.find(({ module }) => module === id);
  expect(definitions[id].parse(params)).toMatchObject(params);
});
