require('./renderLog');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

beforeEach(() => {
  require('react-native').Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});
