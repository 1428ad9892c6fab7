import type { FocusProps } from './select-on-focus';

/**
 * React Native Web selects from a timer. A busy page handles keys before timers, so the first
 * letters typed would be selected too, and replaced by the next.
 */
export function selectOnFocus({ selectTextOnFocus, onFocus }: FocusProps): FocusProps {
  return {
    onFocus: (event) => {
      onFocus?.(event);
      if (!selectTextOnFocus) return;
      const field = event.target as unknown as HTMLInputElement;
      field.select();
      // A tap, and a click in Safari, places the caret after the focus event.
      const again = setTimeout(() => document.activeElement === field && field.select());
      for (const type of ['keydown', 'beforeinput'])
        field.addEventListener(type, () => clearTimeout(again), { once: true });
    },
  };
}
