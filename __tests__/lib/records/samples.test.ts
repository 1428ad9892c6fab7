import { banach } from '@/lib/modules/banach/params';
import { convergence } from '@/lib/modules/convergence/params';
import { fractal } from '@/lib/modules/fractal/params';
import { integralParams as integral } from '@/lib/modules/integral/params';
import { measure } from '@/lib/modules/measure/params';
import { pathological } from '@/lib/modules/pathological/params';
import { workbenchParams as workbench } from '@/lib/modules/workbench/params';
import stored from '@/tests/fixtures/store-v1.json';

const definitions = { banach, convergence, fractal, integral, measure, pathological, workbench };

test.each(Object.keys(definitions))('%s accepts its parameters from the stored sample', (id) => {
  const { params } = stored.experiments.find(({ module }) => module === id);
  expect(definitions[id].parse(params)).toMatchObject(params);
});
