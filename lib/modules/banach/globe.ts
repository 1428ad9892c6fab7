import { figureText } from '@/lib/content/banach/figures';
import { linspace } from '@/lib/math/numbers';
import type { Vector } from '@/lib/math/orbit';
import type { Layer } from '@/lib/plot/figure';

import { isNear, project, type Camera } from './camera';

/** How much of the far side shows through. */
const FAR_OPACITY = 0.25;

type Look<Kind> = Omit<Extract<Layer, { kind: Kind }>, 'xs' | 'ys'>;

/** Points on the sphere, or a line through them, parted into what is behind and in front. */
export interface Sides {
  far: Layer;
  near: Layer;
}

export function sidesOf(
  camera: Camera,
  points: readonly Vector[],
  look: Look<'dots'> | Look<'line'>,
  farOpacity = FAR_OPACITY,
): Sides {
  const far = { xs: [] as number[], ys: [] as number[] };
  const near = { xs: [] as number[], ys: [] as number[] };
  let last = near;
  for (let i = 0; i < points.length; i++) {
    const { x, y } = project(camera, points[i]);
    const side = isNear(camera, points[i]) ? near : far;
    if (look.kind === 'line' && side !== last) {
      last.xs.push(x, NaN);
      last.ys.push(y, NaN);
    }
    side.xs.push(x);
    side.ys.push(y);
    last = side;
  }
  return {
    far: { ...look, ...far, opacity: (look.opacity ?? 1) * farOpacity },
    near: { ...look, ...near },
  };
}

const ANGLES = Array.from(linspace(0, 2 * Math.PI, 96));
export const UNIT_CIRCLE = { xs: ANGLES.map(Math.cos), ys: ANGLES.map(Math.sin) };

const GREAT_CIRCLES = [
  ANGLES.map((t): Vector => [Math.cos(t), Math.sin(t), 0]),
  ANGLES.map((t): Vector => [0, Math.cos(t), Math.sin(t)]),
  ANGLES.map((t): Vector => [Math.cos(t), 0, Math.sin(t)]),
];

const REACH = 1.16;
/** Leaves room for an axis's name on either side. */
const SPREAD = 1.6;
export const GLOBE = {
  x: [-SPREAD, SPREAD],
  y: [-REACH, REACH],
  plane: true,
  axes: 'none',
} as const;

const AXES: { tip: Vector; name: 'a' | 'b' }[] = [
  { tip: [0, 0, REACH], name: 'a' },
  { tip: [REACH, 0, 0], name: 'b' },
];

/** A glass sphere with the axes of a and b, carrying `marks`. */
export function globeLayers(camera: Camera, marks: readonly Sides[]): Layer[] {
  const wires = GREAT_CIRCLES.map((circle) =>
    sidesOf(camera, circle, { kind: 'line', color: 'outline', width: 0.7, opacity: 0.8 }),
  );
  const axes = AXES.flatMap(({ tip, name }): Layer[] => {
    const { x, y } = project(camera, tip);
    return [
      { kind: 'segments', ends: [-x, -y, x, y], color: 'outline', width: 1, dashed: true },
      {
        kind: 'label',
        x,
        y,
        text: figureText.axis[name],
        side: x < -0.1 ? 'w' : 'e',
        color: 'ink3',
      },
    ];
  });
  const all = [...wires, ...marks];
  return [
    { kind: 'polygons', ...UNIT_CIRCLE, color: 'outline', opacity: 0.06, edge: 'outline' },
    ...all.map(({ far }) => far),
    ...axes,
    ...all.map(({ near }) => near),
  ];
}
