import type { ComponentProps, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TextLimit } from '@/components/theme/theme';
import { useViewport } from '@/components/theme/viewport';
import { Button } from '@/components/ui/button';
import { Footer, useColumnStyle } from '@/components/ui/column';

export type Action = ComponentProps<typeof Button>;

interface Props {
  actions: Action[];
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A column over a row of buttons: under the thumb on a phone, and right after it on a tablet. */
export function RoundPage({ actions, ref, children }: Props): ReactNode {
  const { tablet, height } = useViewport();
  return (
    <>
      <ScrollView
        ref={ref}
        style={tablet && styles.snug}
        contentContainerStyle={[useColumnStyle(), tablet && { paddingTop: 0.08 * height }]}
      >
        {children}
      </ScrollView>
      {actions.length > 0 && (
        <TextLimit>
          <Footer>
            {actions.map((action) => (
              <Button key={action.label} kind="outline" {...action} style={styles.button} />
            ))}
          </Footer>
        </TextLimit>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  snug: { flexGrow: 0 },
  button: { flex: 1 },
});
