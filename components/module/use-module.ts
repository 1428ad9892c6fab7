import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import isEqual from 'react-fast-compare';

import { useServices } from '@/components/providers/services';
import { toast } from '@/components/ui/toast';
import { describeRefusal, describeRemarks } from '@/lib/content/params';
import { shellText } from '@/lib/content/shell';
import type { SavableId } from '@/lib/modules/ids';
import type { Fields, ParamsDefinition, Query, ValuesOf } from '@/lib/params/define';
import type { Experiment } from '@/lib/records/experiment';

/** The ways to change a module. The object and its functions never change. */
export interface ModuleControls<F extends Fields> {
  id: SavableId;
  definition: ParamsDefinition<F>;
  set(patch: Partial<ValuesOf<F>> | ((params: ValuesOf<F>) => Partial<ValuesOf<F>>)): void;
  /** Sets a field from typed text, with a toast if it was adjusted. Returns why it is refused. */
  type(name: keyof F & string, text: string): string | null;
  setOpened(experiment: Experiment): void;
}

interface Snapshot<P> {
  params: P;
  /** The saved experiment that the screen came from. */
  opened: Experiment | null;
  /** Why the screen fell back to defaults. The next change clears it. */
  warning: string | null;
  loading: boolean;
}

export interface ModuleState<F extends Fields> extends Snapshot<ValuesOf<F>> {
  controls: ModuleControls<F>;
}

/** Rewriting the address renders the navigator, so it waits for a drag to pause. */
const ADDRESS_DELAY_MS = 150;

function createModule<F extends Fields>(
  id: SavableId,
  definition: ParamsDefinition<F>,
  base: ValuesOf<F>,
  first: Query,
) {
  const hasParams = (query: Query): boolean =>
    Object.keys(definition.fields).some((name) => name in query);
  const listeners = new Set<() => void>();
  let snapshot: Snapshot<ValuesOf<F>> = {
    params: definition.fromQuery(first, base).params,
    opened: null,
    warning: null,
    loading: typeof first.saved === 'string' && !hasParams(first),
  };

  function update(change: Partial<typeof snapshot>): void {
    if (isEqual(snapshot, { ...snapshot, ...change })) return;
    snapshot = { ...snapshot, ...change };
    listeners.forEach((listener) => listener());
  }

  const controls: ModuleControls<F> = {
    id,
    definition,
    set(patch) {
      const params = definition.change(
        snapshot.params,
        typeof patch === 'function' ? patch(snapshot.params) : patch,
      );
      if (!isEqual(params, snapshot.params)) update({ params, warning: null });
    },
    type(name, text) {
      const reading = definition.fields[name].read(text);
      if (!reading.ok) return describeRefusal(reading.refusal);
      const { params, remarks } = definition.fromQuery({ [name]: text }, snapshot.params);
      if (remarks.length > 0) toast(describeRemarks(remarks, 'field'));
      controls.set(params);
      return null;
    },
    setOpened: (opened) => update({ opened }),
  };

  /** Parameters in the address win over the saved ones, so a reload keeps unsaved changes. */
  async function follow(
    query: Query,
    find: (id: string) => Promise<Experiment | null>,
  ): Promise<void> {
    const { params, remarks } = definition.fromQuery(query, base);
    const adjusted = remarks.filter(({ kind }) => kind !== 'unreadable');
    const unreadable = remarks.filter(({ kind }) => kind === 'unreadable');
    if (adjusted.length > 0) toast(describeRemarks(adjusted, 'link'));
    const saved = typeof query.saved === 'string' ? query.saved : null;
    const loading = saved !== null && !hasParams(query);
    update({ params, opened: null, warning: describeRemarks(unreadable, 'link') || null, loading });
    if (saved === null) return;
    const found = await find(saved);
    const opened = found?.module === id ? found : null;
    if (!loading) return update({ opened });
    const stored = opened && definition.parse(opened.params);
    const warning = stored ? null : opened ? shellText.invalidParams : shellText.missingExperiment;
    update({ params: stored ?? base, opened, warning, loading: false });
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { controls, follow, subscribe, current: () => snapshot };
}

/**
 * A module's parameters, kept in step with the address. `?saved=ID` opens a saved experiment.
 * `defaults` overrides the declared ones, for those that come from Settings or progress.
 */
export function useModule<F extends Fields>(
  id: SavableId,
  definition: ParamsDefinition<F>,
  defaults?: Partial<ValuesOf<F>>,
): ModuleState<F> {
  const query = useLocalSearchParams() as Query;
  const navigation = useNavigation<{ setParams(query: Query): void }>();
  const { find } = useServices().experiments;
  const [module] = useState(() =>
    createModule(id, definition, { ...definition.defaults, ...defaults }, query),
  );
  const snapshot = useSyncExternalStore(module.subscribe, module.current);

  const focused = useIsFocused();
  const written = useRef(false);
  const overwritten = useRef<Query | null>(null);
  const wasCovered = useRef(false);
  const address = JSON.stringify(query);
  const followAddress = useEffectEvent(() => {
    // A screen left just after a change is still in the browser's history at its older address.
    const outdated = wasCovered.current && isEqual(query, overwritten.current);
    if (!written.current && !outdated) void module.follow(query, find);
    written.current = false;
  });
  useEffect(() => followAddress(), [address]);

  const writeAddress = useEffectEvent(() => {
    wasCovered.current = !focused;
    const { params, opened } = module.current();
    const next = { ...query, ...definition.toQuery(params), ...(opened && { saved: opened.id }) };
    if (isEqual(next, query)) return;
    written.current = true;
    overwritten.current = query;
    navigation.setParams(next);
  });
  useEffect(() => {
    if (!focused) wasCovered.current = true;
    if (snapshot.loading) return;
    const timer = setTimeout(writeAddress, ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [snapshot, focused]);

  return { ...snapshot, controls: module.controls };
}
