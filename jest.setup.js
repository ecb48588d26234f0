require('react-native-reanimated').setUpTests();
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () =>
  require('./testing/modal'),
);
// The preset's screen is a tablet's, which would leave out the native stack.
const { Dimensions } = require('react-native');
Dimensions.set({
  window: Dimensions.get('window'),
  screen: { ...Dimensions.get('screen'), width: 390, height: 844 },
});
