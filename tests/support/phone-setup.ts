import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('@/components/plot/typefaces', () => jest.requireActual('./typefaces'));
