let services = null;

/**
 * Receives what the entry point passes to the app. Either gateway may be null.
 * - firebase: the result of `createFirebase`.
 * - mediaStore: `{ upload(file, onProgress), getUrl(key), remove(key) }`.
 * - pushGateway: `{ register() }`; the server calls its `send(announcement)`.
 * docs/integrations.md specifies both interfaces.
 */
export function registerServices({ firebase, mediaStore = null, pushGateway = null }) {
  services = { ...firebase, mediaStore, pushGateway };
}

export function getServices() {
  return services;
}
