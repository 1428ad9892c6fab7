import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { moveFocus } from './move-focus';

export interface LandingProps {
  ref: RefObject<View | null>;
}

/** Props for the view that takes the focus whenever `due` turns true. */
export function useLanding(due: boolean): LandingProps {
  const view = useRef<View>(null);
  useEffect(() => {
    if (due && view.current) moveFocus(view.current);
  }, [due]);
  return { ref: view };
}

/** Words that take the focus as they appear, where they replace the control that had it. */
export function Landing({ due = true, style, ...rest }: ViewProps & { due?: boolean }): ReactNode {
  return (
    <View
      {...useLanding(due)}
      accessible
      tabIndex={-1}
      style={[styles.ringless, style]}
      {...rest}
    />
  );
}

// A ring would promise that Enter does something.
const styles = StyleSheet.create({ ringless: { outlineStyle: 'solid', outlineWidth: 0 } });
