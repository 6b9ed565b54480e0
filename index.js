import { registerRootComponent } from 'expo';
import { requireSettings } from '@batchslate/functions/domain/settings';
import { App } from './app/App';
import { StateMessage } from './app/components/StateMessage';
import { startCrashReports } from './app/services/crashReports';
import { createFirebase } from './app/services/firebase/createFirebase';

// Expo inlines a variable only where it is spelled out in full.
const settings = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
};

function createRootElement() {
  try {
    requireSettings(settings);
  } catch (error) {
    return <StateMessage icon="construct-outline" message={error.message} />;
  }
  startCrashReports(settings.EXPO_PUBLIC_SENTRY_DSN);
  const firebase = createFirebase({
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  // docs/integrations.md describes how to pass a MediaStore and a PushGateway.
  return <App firebase={firebase} mediaStore={null} pushGateway={null} />;
}

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
