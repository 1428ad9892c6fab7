import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import isEqual from 'react-fast-compare';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useFailure } from '@/components/module/use-task';
import { useSettings } from '@/components/providers/settings';
import { useTheme } from '@/components/theme/theme';
import { advance, inSlices, type Progress } from '@/lib/math/schedule';
import { inStages } from '@/lib/math/task';
import type { Figure } from '@/lib/plot/figure';
import type { Size } from '@/lib/plot/frame';
import { layOut, type PlotLayout, type PlotNotes } from '@/lib/plot/layout';

import { measurer } from './lettering';
import { BLANK, record } from './paint';
import { fitCanvas } from './surface';
import type { Typefaces } from './typefaces';
import type { ViewportControl } from './use-plot-viewport';

interface Sheet {
  size: Size | null;
  pixelRatio: number;
  typefaces: Typefaces | null;
}

interface LiveDrawing {
  picture: SharedValue<SkPicture>;
  /** What is on show at this moment. Like `notes`, it is null until the first drawing. */
  layout(): PlotLayout | null;
  notes: PlotNotes | null;
}

/** Draws a figure, and again whenever its viewport moves. Only new notes cost a render. */
export function useDrawing(
  figure: Figure,
  follow: ViewportControl['follow'],
  { size, pixelRatio, typefaces }: Sheet,
): LiveDrawing {
  const columns = useSettings().settings.sampleDensity;
  const { colors, textScale } = useTheme();
  const picture = useSharedValue(BLANK);
  const shown = useRef<PlotLayout>(null);
  const [notes, setNotes] = useState<PlotNotes | null>(null);
  const fail = useFailure();

  useLayoutEffect(() => {
    if (!size || !typefaces) return;
    const setting = { ...size, columns, pixelRatio, textScale, measure: measurer(typefaces) };
    const { scale } = fitCanvas(size, pixelRatio);
    const show = ({ value: layout }: Progress<PlotLayout>): void => {
      if (!layout) return;
      picture.set(record(layout, scale, { typefaces, colors }));
      if (!isEqual(layout.notes, shown.current?.notes)) setNotes(layout.notes);
      shown.current = layout;
    };
    let abandon: (() => void) | undefined;
    const leave = follow((pose) => {
      abandon?.();
      try {
        const task = inStages((attempt) => layOut(figure, { ...setting, ...pose, attempt }));
        const first = advance(task, 0);
        show(first);
        if (!first.done) abandon = inSlices(task, first, { report: show, fail });
      } catch (error) {
        fail(error);
      }
    });
    return () => {
      leave();
      abandon?.();
    };
  }, [figure, follow, size, pixelRatio, typefaces, columns, colors, textScale, picture, fail]);

  return { picture, layout: useCallback(() => shown.current, []), notes };
}
