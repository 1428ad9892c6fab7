import { useRef, type ComponentProps, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { savingText } from '@/lib/content/saving';

interface Props extends Omit<ComponentProps<typeof TextField>, 'label' | 'error'> {
  onSubmitEditing(): void;
}

/** An experiment's title. Enter leaves the field, unless the title is then refused. */
export function TitleField({ onSubmitEditing, ...field }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const submitted = useRef(false);
  return (
    <TextField
      {...field}
      ref={input}
      wraps
      label={savingText.title}
      placeholder={savingText.titlePrompt}
      returnKeyType="done"
      onSubmitEditing={() => {
        submitted.current = true;
        onSubmitEditing();
      }}
      onBlur={() => {
        if (submitted.current && field.invalid) input.current?.focus();
        submitted.current = false;
      }}
    />
  );
}
