import type { Vector } from '@/lib/math/orbit';
import type { Point } from '@/lib/plot/viewport';

/** An orthonormal frame: the screen's two directions, and the one toward the viewer. */
export interface Camera {
  right: Vector;
  up: Vector;
  out: Vector;
}

/** Turns u toward v, which is perpendicular to it. */
function lean(u: Vector, v: Vector, angle: number): Vector {
  const mix = (i: number): number => u[i] * Math.cos(angle) + v[i] * Math.sin(angle);
  return [mix(0), mix(1), mix(2)];
}

/** About a phone's sphere's radius, so that its nearest point stays under the finger. */
const POINTS_PER_RADIAN = 120;

/** Rolls the sphere as a drag of dx rightward and dy downward would. */
export function dragged({ right, up, out }: Camera, dx: number, dy: number): Camera {
  const across = dx / POINTS_PER_RADIAN;
  const down = dy / POINTS_PER_RADIAN;
  const turned = lean(out, right, -across);
  return {
    right: lean(right, out, across),
    up: lean(up, turned, -down),
    out: lean(turned, up, down),
  };
}

/** Has z upward, with both (0, 1, 0) and (1, 0, 0) on the near side. */
export const HOME_CAMERA = dragged({ right: [-1, 0, 0], up: [0, 0, 1], out: [0, 1, 0] }, 50, 42);

const dot = (u: Vector, v: Vector): number => u[0] * v[0] + u[1] * v[1] + u[2] * v[2];

export function project(camera: Camera, v: Vector): Point {
  return { x: dot(camera.right, v), y: dot(camera.up, v) };
}

export function isNear(camera: Camera, v: Vector): boolean {
  return dot(camera.out, v) >= 0;
}
