import type { SavableId } from '@/lib/modules/ids';

const light = {
  paper: '#F5F3EE',
  surface: '#FFFFFF',
  sunken: '#EAE7DF',
  line: '#DDD9CF',
  outline: '#7F838D',
  ink: '#171C2B',
  ink2: '#454B5C',
  ink3: '#5F6575',
  accent: '#1F479B',
  accentSoft: '#E3E9F7',
  holds: '#0B6657',
  holdsSoft: '#DFEEE8',
  fails: '#B0301A',
  failsSoft: '#FAE6DF',
  notice: '#7A5200',
  noticeSoft: '#F8EDCF',
  onAccent: '#FFFFFF',
  s1: '#1F479B',
  s2: '#D4481E',
  s3: '#1D9C95',
  s4: '#4A3410',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  paper: '#0E121C',
  surface: '#171D2B',
  sunken: '#232B3D',
  line: '#2C3549',
  outline: '#737D94',
  ink: '#F0EDE5',
  ink2: '#C3C7D1',
  ink3: '#9AA2B4',
  accent: '#93B7FF',
  accentSoft: '#22314F',
  holds: '#74D6BE',
  holdsSoft: '#14302E',
  fails: '#FF9678',
  failsSoft: '#3A211F',
  notice: '#EBC56B',
  noticeSoft: '#322A16',
  onAccent: '#0E121C',
  s1: '#649BFF',
  s2: '#F2704A',
  s3: '#A5E8DC',
  s4: '#F7DF5E',
};

export const palettes: Record<'light' | 'dark', Palette> = { light, dark };

/** The light theme's s2 and s3 are too pale for text, which takes their darker neighbours. */
export function textColor(colors: Palette, name: ColorName): string {
  if (colors === light && name === 's2') return colors.fails;
  if (colors === light && name === 's3') return colors.holds;
  return colors[name];
}

/** Card art and § tags keep their colours in both themes. */
export const moduleColors: Record<SavableId, string> = {
  pathological: '#1F479B',
  integral: '#B5381E',
  measure: '#0D6A62',
  convergence: '#5B3C8C',
  fractal: '#17658C',
  banach: '#8A5A12',
  workbench: '#39445A',
  atlas: '#14213F',
};

export const artColors = {
  stroke: '#FBF7EC',
  highlight: '#FFD58A',
  night: '#14213F',
  nightRaised: '#2A3A61',
  tagline: '#B9C4DE',
  ridge: '#1B356F',
  ridgeEdge: '#9DB4EA',
  magnified: '#B5381E',
  magnifiedFill: '#F4DED0',
  scrim: '#0E121C99',
};

export const radius = { badge: 4, key: 8, field: 10, card: 14, round: 999 };

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;

export const TRANSITION_MS = 200;

export const typeScale = {
  wordmarkLarge: { face: 'serifBold', size: 48, line: 64 },
  wordmark: { face: 'serifBold', size: 32, line: 42 },
  step: { face: 'serifBold', size: 24, line: 34 },
  title: { face: 'serifBold', size: 20, line: 28 },
  heading: { face: 'serifBold', size: 17, line: 24 },
  statement: { face: 'serif', size: 19, line: 34 },
  prose: { face: 'serif', size: 16, line: 28 },
  input: { face: 'sans', size: 16, line: 24 },
  label: { face: 'sans', size: 14, line: 20 },
  small: { face: 'sans', size: 13, line: 20 },
  caption: { face: 'sans', size: 12, line: 18 },
  badge: { face: 'sans', size: 11, line: 16 },
  result: { face: 'serif', size: 21, line: 30 },
  control: { face: 'math', size: 17, line: 24 },
} as const;

export type TextVariant = keyof typeof typeScale;
