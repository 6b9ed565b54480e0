import { describeUnsentWork, signOut } from '../../services/session';
import { requestConfirmation } from '../../stores/confirmationStore';

async function confirmAndSignOut() {
  const unsentWork = describeUnsentWork();
  const isConfirmed = await requestConfirmation({
    title: 'Sign out?',
    message: unsentWork
      ? `This phone has ${unsentWork}. Signing out deletes that work.`
      : 'You will need a new code to sign in again.',
    confirmLabel: 'Sign out',
    isDestructive: Boolean(unsentWork),
  });
  if (isConfirmed) await signOut();
}

export function useSignOut() {
  return confirmAndSignOut;
}
