export default async function stopServerTests() {
  await globalThis.stopTestBackend();
}
