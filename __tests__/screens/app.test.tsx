// The routes and root layout as they ship, with what a phone does and a browser does not.
import { act, fireEvent, renderRouter, screen, userEvent } from 'expo-router/testing-library';
import { hide } from 'expo-splash-screen';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

// Compiled here, so that the time does not count against the first test that needs a screen.
import '@/components/screens';
import { settle } from '@/tests/support/render-screen';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

/** Starts the app, and hands it a link as the system would. */
async function openLink(url: string) {
  const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  renderRouter('app');
  await settle();
  await act(() => listen.mock.lastCall[1]({ url }));
  await settle();
}

const keyboard = (event: 'Show' | 'Hide') =>
  act(async () => {
    DeviceEventEmitter.emit(`keyboardDid${event}`, { endCoordinates: { screenY: 500 } });
  });

beforeEach(() => {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
});

test('the splash screen stays until Home can show', async () => {
  renderRouter('app');
  expect(hide).not.toHaveBeenCalled();
  await settle();
  expect(screen.getByTestId('module-fractal')).toBeOnTheScreen();
  expect(hide).toHaveBeenCalled();
});

test('a link keeps the plus signs of its expression', async () => {
  await openLink('fanlijing://integral?fn=expr&expr=x%2B1');
  expect(screen.getByTestId('expr-input')).toHaveDisplayValue('x+1');
});

test('no second gesture root lies over a screen, where on Android it would take every touch', async () => {
  await openLink('fanlijing://settings');
  expect(screen.getByTestId('backup-export')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(GestureHandlerRootView)).toHaveLength(1);
});

describe('a value typed into a field that never loses the focus', () => {
  beforeEach(async () => {
    await openLink('fanlijing://pathological?N=3');
    fireEvent.changeText(screen.getByTestId('value-N'), '27');
  });

  test('is the one that Save offers', async () => {
    await userEvent.press(screen.getByTestId('save'));
    expect(screen.getByTestId('save-title')).toHaveDisplayValue(/27/);
  });

  test('takes effect when the keyboard is put away', async () => {
    await keyboard('Hide');
    expect(screen.getByTestId('slider-N')).toHaveAccessibilityValue({ text: '27' });
  });
});

test('the figure makes way for the keyboard, and the same one comes back', async () => {
  await openLink('fanlijing://fractal');
  fireEvent.press(screen.getByRole('button', { name: '放大' }));
  await settle();
  await keyboard('Show');
  expect(screen.queryByTestId('plot')).toBeNull();
  await keyboard('Hide');
  expect(screen.getByRole('button', { name: '缩小' })).toBeEnabled();
});
