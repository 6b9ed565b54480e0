import '../support/setupNode.js';

// What the app's services need from a phone, for headlessApp.js.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../support/limitedStorage.js').createLimitedStorage(),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));
jest.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove: jest.fn() }) } }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../../app/services/crashReports.js', () => ({ reportError: jest.fn() }));
