/** Each weight is a family of its own, since Android picks no weights among fonts loaded at run time. */
export const fontFiles = {
  serif: require('@/assets/fonts/serif.ttf') as number,
  serifBold: require('@/assets/fonts/serif-bold.ttf') as number,
  sans: require('@/assets/fonts/sans.ttf') as number,
  sansBold: require('@/assets/fonts/sans-bold.ttf') as number,
  math: require('@/assets/fonts/math.ttf') as number,
};

export type Face = keyof typeof fontFiles;

/** Prefixed, because `serif` alone names a system font. */
export function fontFamily(face: Face): string {
  return `fanlijing-${face}`;
}

/** How far each face's baseline lies below the middle of its line, in ems: (ascent − descent)/2. */
export const baselineDrop: Record<Face, number> = {
  serif: 0.4325,
  serifBold: 0.4325,
  sans: 0.436,
  sansBold: 0.436,
  math: 0.3155,
};
