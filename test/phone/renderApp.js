import { captureException } from '@sentry/react-native';
import { cleanup, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../app/App';
import { queryClient } from '../../app/services/reads/queryClient';
import { signOut } from '../../app/services/session';
import { loadDataset } from './fakeFirebase';

jest.mock('../../app/services/firebase/auth', () => require('./fakeFirebase'));
jest.mock('../../app/services/firebase/callables', () => require('./fakeFirebase'));
jest.mock('../../app/services/firebase/firestorePages', () => require('./fakeFirebase'));
jest.mock('../../app/services/firebase/firestoreReads', () => require('./fakeFirebase'));
jest.mock('../../app/services/firebase/firestoreWrites', () => require('./fakeFirebase'));
jest.mock('../../app/services/firebase/reconnectFirestore', () => require('./fakeFirebase'));

// A cache eviction timer would keep Jest from exiting.
queryClient.setDefaultOptions({ queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity } });

// The whole app runs on real timers, so its animations and listeners update outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await signOut();
  const reportedErrors = captureException.mock.calls.flat();
  jest.clearAllMocks();
  expect(reportedErrors).toEqual([]);
});

/** Renders the whole app, opened by a link to `path`. */
export function renderApp(dataset, staff, path = '/', gateways = {}) {
  loadDataset(dataset, staff);
  Linking.getInitialURL.mockResolvedValue(`batchslate:/${path}`);
  render(<App firebase={{}} {...gateways} />);
}
