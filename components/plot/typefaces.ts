import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { fontFiles } from '@/components/theme/fonts';
import type { TextStyle } from '@/lib/plot/captions';

export type Typefaces = Record<TextStyle['face'], SkTypeface>;

// Skia's own hooks would read and keep another copy of the fonts for every plot that mounts.
let loading: Promise<Typefaces> | null = null;
let loaded: Typefaces | null = null;

async function loadTypeface(face: keyof Typefaces): Promise<SkTypeface> {
  const typeface = await loadData(fontFiles[face], (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error(`The ${face} font is unreadable`);
  return typeface;
}

/** Reads the fonts of the canvas once. After a failure the next call tries again. */
export async function loadTypefaces(): Promise<Typefaces> {
  loading ??= Promise.all([loadTypeface('sans'), loadTypeface('math')]).then(
    ([sans, math]) => (loaded = { sans, math }),
    (error: unknown) => {
      loading = null;
      throw error;
    },
  );
  return loading;
}

/** The fonts once they are read. `retry` is present after a failure. */
export function useTypefaces(): { typefaces: Typefaces | null; retry?: () => void } {
  const [typefaces, setTypefaces] = useState(loaded);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!typefaces && !failed) loadTypefaces().then(setTypefaces, () => setFailed(true));
  }, [typefaces, failed]);
  return { typefaces, retry: failed ? () => setFailed(false) : undefined };
}
