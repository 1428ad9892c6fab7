import { useWindowDimensions } from 'react-native';

import { useTheme } from './theme';

interface Viewport {
  width: number;
  height: number;
  tablet: boolean;
  /** Wide enough, and landscape, for figures to stand beside the text. */
  split: boolean;
  /** The width that is left for the text beside or under a figure. */
  column: number;
  /** The side margin. */
  gutter: number;
  /** The space between blocks. */
  gap: number;
}

/** False on the narrowest phones and with large text, where ornaments give way to words. */
export function useRoomy(): boolean {
  return useWindowDimensions().width / useTheme().textScale >= 340;
}

/** True once text is so large for its column that what stood side by side is better stacked. */
export function useStacked(): boolean {
  return useViewport().column / useTheme().textScale < 300;
}

export function useViewport(): Viewport {
  const { width, height } = useWindowDimensions();
  const { textScale } = useTheme();
  const tablet = width >= 700 && height >= 500;
  const split = width >= 700 && width > height;
  return {
    width,
    height,
    tablet,
    split,
    column: split ? Math.min(460 * Math.max(1, textScale), 0.46 * width) : width,
    gutter: tablet ? 24 : 16,
    gap: tablet ? 16 : 12,
  };
}
