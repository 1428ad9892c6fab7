import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from './touchable';

/** A tappable row of a card. Its focus ring lies inside it, where the card does not clip it. */
export function ListRow({ style, ...rest }: TouchableProps): ReactNode {
  return <Touchable {...rest} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, outlineOffset: -2 },
});
