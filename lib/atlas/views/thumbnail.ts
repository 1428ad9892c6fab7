import type { Figure, Layer } from '@/lib/plot/figure';

import type { EntryView } from './view';

/** Guides, probes and secants point at the object. At a small size they only hide it. */
function isPointer(layer: Layer): boolean {
  const stroked = layer.kind === 'line' || layer.kind === 'dots';
  return layer.kind === 'rule' || (stroked && layer.color === 's2');
}

function withoutPointers(figure: Figure): Figure {
  return {
    ...figure,
    draw(view) {
      const scene = figure.draw(view);
      return { ...scene, layers: scene.layers.filter((layer) => !isPointer(layer)) };
    },
  };
}

export function thumbnailOf(view: EntryView): Figure {
  const opening = Object.entries(view.controls).map(([name, control]) => [
    name,
    'options' in control ? Object.keys(control.options)[0] : control.initial,
  ]);
  const { figure, thumbnail } = view.show(Object.fromEntries(opening));
  return thumbnail ?? withoutPointers(figure);
}
