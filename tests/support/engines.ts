import { bundle, runOnHermes, runScript } from './hermes';
import { unpack } from './parcel';

const RUNNERS = {
  Node: (program: string) =>
    runScript(process.execPath, [], bundle(`const print = console.log; ${program}`)),
  Hermes: runOnHermes,
};

export type Engine = keyof typeof RUNNERS;
export const ENGINES = Object.keys(RUNNERS) as Engine[];

/** Evaluates an expression on an engine, after the statements of `prelude`. */
export function evaluateOn(engine: Engine, expression: string, prelude = '') {
  const program = `${prelude};
    import { pack } from '@/tests/support/parcel';
    print(JSON.stringify(pack(${expression})));`;
  return unpack(RUNNERS[engine](program));
}
