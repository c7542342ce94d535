require('react-native-reanimated').setUpTests();

// zrender reads `self`, which React Native defines and its Jest preset does not.
global.self = global;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
