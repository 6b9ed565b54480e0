/** Resolves after pending UI updates have been drawn. */
export function waitForNextFrame() {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
