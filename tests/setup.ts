import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

import { NOW } from './fixtures/catalog';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// expo-router's test library installs Reanimated's partial mock, which lacks hooks that we use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

setUpTests();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  jest.clearAllTimers();
});
