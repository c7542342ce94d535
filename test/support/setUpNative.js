require('react-native-reanimated').setUpTests();

// zrender reads `self`, which React Native defines and its Jest preset does not.
global.self = global;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a lazy screen includes transforming its modules.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 20_000,
});

// React Query polls a pending mutation for garbage collection, which would keep Jest from exiting.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// VirtualizedList renders further rows from its own timer, which can fire between act() calls.
const logError = console.error;
console.error = (message, ...args) => {
  const isListTimerWarning =
    String(message).includes('not wrapped in act') &&
    args[0] === 'VirtualizedList';
  if (!isListTimerWarning) {
    logError(message, ...args);
  }
};
