import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/text-field';
import { savingText } from '@/lib/content/saving';
import { shellText } from '@/lib/content/shell';

type Action = ComponentProps<typeof Button>;

export const cancelAction = (onPress: () => void): Action => ({ label: shellText.cancel, onPress });

interface Props {
  actions: Action[];
  error?: string | null;
  errorTestID?: string;
}

/** A sheet's footer. An error sits right above the buttons, where no scrolling can hide it. */
export function SheetActions({ actions, error, errorTestID }: Props): ReactNode {
  return (
    <View style={styles.footer}>
      <FieldError testID={errorTestID}>{error}</FieldError>
      <View style={styles.buttons}>
        {actions.map((action, i) => (
          <Button key={i} kind="outline" {...action} style={styles.button} />
        ))}
      </View>
    </View>
  );
}

/** The footer of a sheet that was asked to close with unsaved text in it. */
export function DiscardQuestion(props: { onKeep(): void; onDiscard(): void }): ReactNode {
  return (
    <SheetActions
      error={savingText.discardQuestion}
      actions={[
        { label: savingText.keepEditing, onPress: props.onKeep },
        { label: savingText.discard, kind: 'danger', onPress: props.onDiscard },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
