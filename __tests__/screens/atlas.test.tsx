import { fireEvent, screen } from '@testing-library/react-native';

import { AtlasScreen } from '@/components/screens/atlas/atlas-screen';
import { AtlasEntryScreen } from '@/components/screens/atlas/entry-screen';
import { renderScreen, settle } from '@/tests/support/render-screen';

const openEntry = (url: string) => renderScreen(<AtlasEntryScreen />, { url, route: 'atlas/[id]' });

test('a continuous function can be bounded, and cannot be unbounded', async () => {
  await renderScreen(<AtlasScreen />, { url: '/atlas?has=continuous' });
  fireEvent.press(screen.getByTestId('property-bounded'));
  await settle();
  expect(screen.getByTestId('atlas-answer')).toHaveAccessibleName(/^有例子/);
  fireEvent.press(screen.getByTestId('property-bounded'));
  await settle();
  expect(screen.getByTestId('atlas-answer')).toHaveAccessibleName(/^不可能.*连续，但无界$/);
  expect(screen.getByTestId('theorem-boundedness')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('atlas-item')).toEqual([]);
});

test('an entry reads its control from the link, and explains a deduced trait', async () => {
  await openEntry('/atlas/cantor-function?n=5');
  expect(screen.getByTestId('readout-1')).toHaveAccessibleName('总宽度，0.1317，精确');
  fireEvent.press(screen.getByTestId('trait-differentiable-ae'));
  expect(screen.getByTestId('theorem-lebesgue-differentiation')).toBeOnTheScreen();
});

test('a schematic says that it is one', async () => {
  await openEntry('/atlas/dirichlet');
  expect(screen.getByTestId('schematic')).toHaveTextContent(/^示意图/);
});
