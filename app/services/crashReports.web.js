// Sentry is the largest library, so a browser downloads it after the first screen or on an error.
const LOAD_DELAY_MS = 5000;

let configuredDsn = null;
let sentryPromise = null;

function loadSentry() {
  sentryPromise ??= import('./sentry').then((sentry) => {
    sentry.startCrashReports(configuredDsn);
    return sentry;
  });
  // A failed download is retried at the next error.
  return sentryPromise.catch(() => {
    sentryPromise = null;
  });
}

export function startCrashReports(dsn) {
  configuredDsn = dsn;
  setTimeout(loadSentry, LOAD_DELAY_MS);
}

export function reportError(error) {
  if (configuredDsn) loadSentry().then((sentry) => sentry?.reportError(error));
  else window.reportError(error);
}
