import { useEffect, useState } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';

interface Draft {
  input: TextInputProps;
  error: string | null;
}

const pending = new Set<() => void>();

/** Commits what is being typed. On a phone, touching a button does not blur the field. */
export function commitDrafts(): void {
  pending.forEach((finish) => finish());
}

/**
 * Holds typed text until Enter, a loss of focus or `commitDrafts` commits it. `commit` returns why
 * it refuses the text, which then stays in the field. A value changed by other means replaces it.
 */
export function useDraft(shown: string, commit: (text: string) => string | null): Draft {
  const [draft, setDraft] = useState<{ over: string; text: string; error: string | null } | null>(
    null,
  );
  if (draft && draft.over !== shown) setDraft(null);
  const finish = (): void => {
    if (!draft) return;
    const error = commit(draft.text);
    setDraft(error ? { ...draft, error } : null);
  };
  useEffect(() => {
    if (!draft || draft.error) return;
    pending.add(finish);
    // Android's back button hides the keyboard and leaves the field focused.
    const hiding = Keyboard.addListener('keyboardDidHide', finish);
    return () => {
      pending.delete(finish);
      hiding.remove();
    };
  });
  return {
    input: {
      value: draft?.text ?? shown,
      onChangeText: (text) => setDraft({ over: shown, text, error: null }),
      onSubmitEditing: finish,
      onBlur: finish,
      selectTextOnFocus: true,
      // A plain number pad has no minus, slash or letters for `pi`.
      keyboardType: 'numbers-and-punctuation',
      returnKeyType: 'done',
    },
    error: draft?.error ?? null,
  };
}
