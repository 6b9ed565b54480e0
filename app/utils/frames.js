// No frame is drawn while the app is in the background.
const MAX_WAIT_MS = 500;

/** Resolves after pending UI updates have been drawn. */
export function waitForNextFrame() {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, MAX_WAIT_MS);
    requestAnimationFrame(() => {
      clearTimeout(timer);
      setTimeout(resolve);
    });
  });
}
