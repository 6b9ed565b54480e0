import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ request: null }));

/** Shows `{ title, message, confirmLabel, cancelLabel?, isDestructive? }`; resolves to the answer. */
export function requestConfirmation(options) {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...options, resolve } }));
}

export function answerConfirmation(isConfirmed) {
  const { request } = useConfirmationStore.getState();
  useConfirmationStore.setState({ request: null });
  request?.resolve(isConfirmed);
}
