import path from 'node:path';

// npm runs every script from the repository root.
export const ROOT_DIRECTORY = process.cwd();
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');

/** Stops the SDKs and command-line tools from contacting anything beyond this machine. */
export const LOCAL_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};
