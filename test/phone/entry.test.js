const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_SENTRY_DSN: 'dsn',
};

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('../../app/App', () => ({ App: 'App' }));
jest.mock('../../app/components/StateMessage', () => ({ StateMessage: 'StateMessage' }));

function loadEntry(settings) {
  jest.resetModules();
  Object.assign(process.env, settings);
  require('../../index');
  const [renderRoot] = require('expo').registerRootComponent.mock.lastCall;
  return renderRoot();
}

test('the production entry connects to the Firebase project of its settings', () => {
  expect(loadEntry(SETTINGS).props.firebase.firestore.app.options).toEqual({
    apiKey: 'key',
    projectId: 'project',
    appId: 'app',
  });
});

test('the production entry starts Sentry without breadcrumbs', () => {
  loadEntry(SETTINGS);
  expect(require('@sentry/react-native').init.mock.lastCall).toMatchObject([
    { dsn: 'dsn', maxBreadcrumbs: 0 },
  ]);
});

test('the production entry names a missing setting', () => {
  expect(loadEntry({ ...SETTINGS, EXPO_PUBLIC_SENTRY_DSN: '' }).props.message).toContain(
    'EXPO_PUBLIC_SENTRY_DSN',
  );
});
