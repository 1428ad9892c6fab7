import { useWindowDimensions } from 'react-native';

import { useTheme } from './theme';

export interface Viewport {
  width: number;
  height: number;
  tablet: boolean;
  /** Wide enough, and landscape, for figures to stand beside the text. */
  split: boolean;
  /** The side margin. */
  gutter: number;
  /** The space between blocks. */
  gap: number;
}

/** False on the narrowest phones and with large text, where ornaments give way to words. */
export function useRoomy(): boolean {
  return useWindowDimensions().width / useTheme().textScale >= 340;
}

export function useViewport(): Viewport {
  const { width, height } = useWindowDimensions();
  const tablet = width >= 700 && height >= 500;
  return {
    width,
    height,
    tablet,
    split: width >= 700 && width > height,
    gutter: tablet ? 24 : 16,
    gap: tablet ? 16 : 12,
  };
}
