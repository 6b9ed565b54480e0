import * as Sentry from '@sentry/react-native';

export function startCrashReports(dsn) {
  // Console, network and touch breadcrumbs can hold names, phone numbers and sign-in codes.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
}

export function reportError(error) {
  Sentry.captureException(error);
}
