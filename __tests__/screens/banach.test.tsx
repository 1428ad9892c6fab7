import { fireEvent, screen } from '@testing-library/react-native';

import { BanachScreen } from '@/components/screens/banach/banach-screen';
import { steps } from '@/lib/content/banach/steps';
import { memoryStore } from '@/tests/support/memory-store';
import { renderScreen, settle } from '@/tests/support/render-screen';

const at = (step: number) => memoryStore({ initial: { banachProgress: { step, updatedAt: 1 } } });
const expectStep = (step: number) =>
  expect(screen.getByTestId('step-title')).toHaveTextContent(steps[step].title);

test('without a step in the link, the stored one opens', async () => {
  await renderScreen(<BanachScreen />, { url: '/banach', store: at(4) });
  expectStep(4);
});

test('the step of a link wins over stored progress, and each page turned is stored', async () => {
  const { store } = await renderScreen(<BanachScreen />, { url: '/banach?step=0', store: at(4) });
  expectStep(0);
  for (let step = 1; step < steps.length; step++) {
    fireEvent.press(screen.getByTestId('next'));
    await settle();
    expectStep(step);
    expect(store.json('banachProgress').step).toBe(step);
  }
});

test('pages still turn when progress cannot be stored', async () => {
  await renderScreen(<BanachScreen />, {
    url: '/banach',
    store: memoryStore({ failWrites: true }),
  });
  fireEvent.press(screen.getByTestId('next'));
  await settle();
  expectStep(1);
});
