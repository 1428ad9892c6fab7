import stored from '@/tests/fixtures/store-v1.json';
import { moduleParams } from '@/tests/support/module-params';

test.each(Object.keys(moduleParams))('%s accepts its parameters from the stored sample', (id) => {
  const { params } = stored.experiments.find(({ module }) => module === id);
  expect(moduleParams[id].parse(params)).toMatchObject(params);
});

test.each(
  Object.entries({
    banach:
      'step=7&absorbed=true&word=ab&shift=a&depth=3&turns=aB&pole=true&rotate=b&filled=true&answer=4',
    convergence:
      'sequence=typed&n=7&p=1.5&eps=0.25&x=1/3&alpha=-1&beta=2&expr=x^n&limit=x&finite=false&from=lp&to=ae',
    fractal: 'shape=sierpinski&level=7&kMax=6&grid=2&k=5',
    integral: 'fn=expr&expr=sin(x&a=-1/3&b=pi/2&n=7&cut=y&slices=9&slice=8',
    measure: 'level=9&fat=true&r=0.25&probePoint=1/3&image=2/5&x0=0.29&x1=0.35',
    pathological: 'a=0.9&b=7&N=30&x0=-1/3&x1=pi/4&probeX=&kMax=3&table=witness',
    workbench:
      'tool=volume&expr=1/x&a=1/3&b=e&n=7&m=3&method=shell&x0=0&fx0=1/7&hList=1/3,1e-9&row=2',
  }),
)('every field of %s survives a link and a save', (id, link) => {
  const { defaults, fromQuery, toQuery, parse } = moduleParams[id];
  const { params, remarks } = fromQuery(Object.fromEntries(new URLSearchParams(link)));
  const untouched = Object.keys(defaults).filter((name) => params[name] === defaults[name]);
  expect([remarks, untouched]).toEqual([[], []]);
  expect(fromQuery(toQuery(params))).toEqual({ params, remarks });
  expect(parse(JSON.parse(JSON.stringify(params)))).toEqual(params);
});
