import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppProviders } from '@/components/shell/app-providers';

import { memoryStore } from './memory-store';

/** Renders a screen at a link, with the store, clock and ids handed in, and lays its plots out. */
export async function renderScreen(element, { store = memoryStore(), url = '/', route } = {}) {
  let ids = 0;
  let time = Date.UTC(2027, 0, 1);
  const Route = () => (
    <AppProviders store={store} now={() => ++time} newId={() => `id-${++ids}`}>
      <GestureHandlerRootView>{element}</GestureHandlerRootView>
    </AppProviders>
  );
  const view = renderRouter(
    { [route ?? (url.slice(1).split('?')[0] || 'index')]: Route },
    { initialUrl: url },
  );
  await settle();
  return Object.assign(view, { store });
}

/** A phone refuses text directly in a view. The test renderer does not, nor does a browser. */
function looseText() {
  return screen.UNSAFE_root.findAll((node) => node.type === 'View').flatMap(ownText);
}

const ownText = (node) =>
  node.children.flatMap((child) => {
    if (typeof child === 'string') return [child];
    return typeof child.type === 'string' ? [] : ownText(child);
  });

/** Lets reads, layout and timers finish, and checks that a phone could show the result. */
export async function settle() {
  const layout = { x: 0, y: 0, width: 360, height: 240 };
  for (let pass = 0; pass < 3; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
    for (const node of screen.UNSAFE_root.findAll(
      (n) => typeof n.type === 'string' && n.props.onLayout,
    )) {
      fireEvent(node, 'layout', { nativeEvent: { layout }, persist() {} });
    }
  }
  expect(looseText()).toEqual([]);
}

/** Presses the controls with these labels in turn. */
export async function press(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await settle();
  }
}
