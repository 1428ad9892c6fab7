import type { Figure, Ink, Layer, LegendItem, Scene, View } from '@/lib/plot/figure';
import type { Copy } from '@/lib/text/rich';

/** One thing drawn in a figure, with its line of the legend. */
export type Mark = (view: View) => Pick<Scene, 'layers' | 'legend'>;

export interface Style {
  color?: Ink;
  /** Puts the mark in the legend. */
  label?: Copy;
}

type Frame = Omit<Figure, 'draw'> & Pick<Scene, 'xTicks' | 'yTicks' | 'grid'>;

/** A figure made of marks, from back to front. */
export function chart({ xTicks, yTicks, grid, ...frame }: Frame, ...marks: Mark[]): Figure {
  return overlay({ ...frame, draw: () => ({ layers: [], xTicks, yTicks, grid }) }, ...marks);
}

/** Draws marks over a finished figure, such as a module's. */
export function overlay(figure: Figure, ...marks: Mark[]): Figure {
  return {
    ...figure,
    draw(view) {
      const scene = figure.draw(view);
      return { ...scene, ...group(() => scene, ...marks)({ ...view, y: scene.y ?? view.y }) };
    },
  };
}

export function group(...marks: Mark[]): Mark {
  return (view) => {
    const parts = marks.map((draw) => draw(view));
    return {
      layers: parts.flatMap(({ layers }) => layers),
      legend: parts.flatMap(({ legend }) => legend ?? []),
    };
  };
}

/** Makes a mark of any layers, fixed or fitted to the view. */
export function mark(
  layers: readonly Layer[] | ((view: View) => readonly Layer[]),
  key?: Omit<LegendItem, 'label'> & Pick<Style, 'label'>,
): Mark {
  const legend = key?.label ? [{ ...key, label: key.label }] : [];
  return (view) => ({ layers: typeof layers === 'function' ? layers(view) : layers, legend });
}
