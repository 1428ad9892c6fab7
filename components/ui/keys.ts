interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** Props that answer keys in a browser. React Native's types lack `onKeyDown`, so spread them. */
export function onKeys(actions: Record<string, (() => void) | undefined>): object {
  return {
    onKeyDown(event: KeyEvent): void {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}
