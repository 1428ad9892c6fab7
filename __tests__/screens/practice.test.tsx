import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { PracticeScreen } from '@/components/screens/practice/practice-screen';
import { memoryStore } from '@/tests/support/memory-store';
import { renderScreen, settle } from '@/tests/support/render-screen';

const initial = {
  practiceProgress: { 'lipschitz/true': { seen: 1, right: 0, owed: 2, updatedAt: 1 } },
};

async function answerTheMistake(store) {
  await renderScreen(<PracticeScreen />, { store });
  fireEvent.press(screen.getByTestId('deck-mistakes'));
  fireEvent.press(screen.getByTestId('answer-true'));
  await settle();
}

test('a right answer shows the reason and is stored', async () => {
  const store = memoryStore({ initial });
  await answerTheMistake(store);
  expect(screen.getByTestId('answer-reason')).toBeOnTheScreen();
  expect(store.json('practiceProgress')['lipschitz/true']).toMatchObject({ seen: 2, owed: 1 });
});

test('an answer that cannot be stored says so', async () => {
  await answerTheMistake(memoryStore({ initial, failWrites: true }));
  expect(screen.getByText(/没能保存/)).toBeOnTheScreen();
});

async function refuteWith(verdict, candidate) {
  const practiceProgress = { 'lipschitz/false': initial.practiceProgress['lipschitz/true'] };
  await renderScreen(<PracticeScreen />, { store: memoryStore({ initial: { practiceProgress } }) });
  fireEvent.press(screen.getByTestId('deck-mistakes'));
  fireEvent.press(screen.getByTestId(`answer-${verdict}`));
  fireEvent.press(screen.getByRole('button', { name: candidate }));
  await settle();
}

test.each([false, true])('a wrong counterexample is named after answering %s', async (verdict) => {
  await refuteWith(verdict, '康托尔函数');
  expect(screen.getByTestId('decoy')).toHaveAccessibleName('你选的不是反例，康托尔函数');
  expect(screen.getByTestId('counterexample')).toHaveAccessibleName('反例，√x');
});

test('a right counterexample is credited even after a wrong verdict', async () => {
  await refuteWith(true, '√x');
  expect(screen.getByTestId('mark')).toHaveTextContent(/答错了/);
  expect(screen.queryByTestId('decoy')).toBeNull();
  expect(screen.getByTestId('counterexample')).toHaveAccessibleName('你选对了反例，√x');
});

if (Platform.OS === 'android') {
  test('the back button leads from a round to the menu', async () => {
    await answerTheMistake(memoryStore({ initial }));
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByTestId('deck-mixed')).toBeOnTheScreen();
  });
}
