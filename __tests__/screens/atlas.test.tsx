import { fireEvent, screen } from '@testing-library/react-native';

import { figureToPng } from '@/components/plot/figure-to-png';
import { AtlasScreen } from '@/components/screens/atlas/atlas-screen';
import { AtlasEntryScreen } from '@/components/screens/atlas/entry-screen';
import { plain } from '@/lib/text/plain';
import { renderScreen, settle } from '@/tests/support/render-screen';

jest.mock('@/components/plot/figure-to-png', () => ({ figureToPng: jest.fn(async () => '') }));
jest.mock('@/services/share-file', () => ({ shareFile: jest.fn() }));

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

test('an exported entry is named once', async () => {
  await openEntry('/atlas/cantor-function');
  fireEvent.press(screen.getByTestId('export-figure'));
  await settle();
  expect(figureToPng).toHaveBeenCalledWith(expect.objectContaining({ formula: '' }));
  expect(plain(figureToPng.mock.lastCall[0].title)).toBe('康托尔函数');
});

test('a schematic says that it is one', async () => {
  await openEntry('/atlas/dirichlet');
  expect(screen.getByTestId('schematic')).toHaveTextContent(/^示意图/);
});
