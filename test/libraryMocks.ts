/** Replaces the native parts of UI libraries with the mocks that those libraries provide. */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modalMock'));
jest.mock(
  'socket.io-client',
  () => require('./socketServer').socketClientModule,
);

require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');
