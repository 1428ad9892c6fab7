import { clamp } from '@/lib/math/numbers';

/** The values of a slider: `min` plus a whole number of steps, up to `max`. */
export interface Track {
  min: number;
  max: number;
  step: number;
  /** Spreads a wide range of positive values evenly by ratio. */
  logarithmic?: boolean;
}

/** How many places after the point the track's values have. */
export function placesOf({ min, step }: Track): number {
  const places = (x: number): number => {
    const [mantissa, exponent] = Math.abs(x).toExponential().split('e');
    return Math.max(0, mantissa.length - 2) - Number(exponent);
  };
  return Math.max(0, places(min), places(step));
}

/** The value some steps above `min`, as the double whose shortest decimal it is. */
export function stepValue(track: Track, steps: number): number {
  const value = Number((track.min + steps * track.step).toFixed(placesOf(track)));
  return clamp(value, track.min, track.max) || 0;
}

export function stepBy(track: Track, value: number, steps: number): number {
  return stepValue(track, Math.round((value - track.min) / track.step) + steps);
}

/** Where a value lies along the track, from 0 to 1. */
export function shareOf({ min, max, logarithmic }: Track, value: number): number {
  const share = logarithmic
    ? Math.log(value / min) / Math.log(max / min)
    : (value - min) / (max - min);
  return clamp(share || 0, 0, 1);
}

export function valueAt(track: Track, share: number): number {
  const { min, max, logarithmic } = track;
  const t = clamp(share || 0, 0, 1);
  return stepBy(track, logarithmic ? min * (max / min) ** t : min + t * (max - min), 0);
}
