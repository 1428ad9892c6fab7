import type { TextInputProps } from 'react-native';

export type FocusProps = Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'>;

/** A phone selects the text itself. */
export function selectOnFocus(props: FocusProps): FocusProps {
  return props;
}
