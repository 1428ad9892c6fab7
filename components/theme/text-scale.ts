import { useWindowDimensions } from 'react-native';

/** The system's text size. Text and formulas are both scaled by it, so they stay on one baseline. */
export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}
