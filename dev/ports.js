export const PROJECT_ID = 'demo-batchslate';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_APP_PORT = 8081;

const SERVICE_NAMES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
];

/** Ports are consecutive from `appPort`, so the app derives the emulators' from its own address. */
export function getPorts(appPort) {
  return Object.fromEntries(SERVICE_NAMES.map((name, offset) => [name, Number(appPort) + offset]));
}
