import { useState } from 'react';
import type { TextInputProps } from 'react-native';

interface Draft {
  input: TextInputProps;
  error: string | null;
}

/**
 * Holds typed text until Enter or a loss of focus commits it. `commit` returns why it refuses the
 * text, which then stays in the field. A value that changes by other means replaces the draft.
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
