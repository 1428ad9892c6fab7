// Everything that loads after Home has painted; see `components/shell/deferred.tsx`.
export { Toasts } from '@/components/ui/toast';
export { PathologicalScreen } from './pathological/pathological-screen';
export { MeasureScreen } from './measure/measure-screen';
export { FractalScreen } from './fractal/fractal-screen';
export { AtlasScreen } from './atlas/atlas-screen';
export { AtlasEntryScreen } from './atlas/entry-screen';

export { AboutScreen } from './about/about-screen';
export { SavedScreen } from './saved/saved-screen';
export { SettingsScreen } from './settings/settings-screen';
export { IntegralScreen } from './integral/integral-screen';
export { WorkbenchScreen } from './workbench/workbench-screen';
export { ConvergenceScreen } from './convergence/convergence-screen';
export { BanachScreen } from './banach/banach-screen';
export { PracticeScreen } from './practice/practice-screen';
