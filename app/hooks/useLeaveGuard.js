import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { requestConfirmation } from '../stores/confirmationStore';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before leaving while `hasChanges`. Returns a function that lifts the guard after a save. */
export function useLeaveGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const isLiftedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLiftedRef.current) {
      if (!(await requestConfirmation(DISCARD_CONFIRMATION))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isLiftedRef.current = true;
  };
}
