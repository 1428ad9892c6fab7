import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The router's test helpers would swap in Reanimated's mock, which lacks hooks that the app uses.
jest.requireActual('expo-router/testing-library');
jest.dontMock('react-native-reanimated');

jest.mock('@/components/plot/typefaces', () => jest.requireActual('./typefaces'));
