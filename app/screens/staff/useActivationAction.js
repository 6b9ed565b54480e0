import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@batchslate/functions/domain/text';
import { useCommand } from '../../hooks/useCommand';
import { useCurrentStaff } from '../../hooks/useSession';
import { requestConfirmation } from '../../stores/confirmationStore';

/** Returns the menu action that deactivates or reactivates `staff`, who teaches `taughtCount` batches. */
export function useActivationAction({ id, name, active }, taughtCount) {
  const navigation = useNavigation();
  const isSelf = useCurrentStaff().id === id;
  const { run, disabledReason } = useCommand('setStaffActive');

  async function deactivateStaff() {
    const confirmation = {
      title: `Deactivate ${name}?`,
      message: isSelf
        ? 'You are signed out at once, and only another super admin can let you back in.'
        : 'They are signed out at once. Their marks and name stay.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
    };
    const isDeactivated = await run({ id, active: false }, { confirmation, successMessage: 'Access ended' });
    if (!isDeactivated || taughtCount === 0) return;
    const offer = {
      title: 'Hand over their batches?',
      message: `${name} teaches ${formatCount(taughtCount, 'batch')}.`,
      confirmLabel: 'Hand over',
      cancelLabel: 'Later',
    };
    if (await requestConfirmation(offer)) navigation.navigate('Handover', { staffId: id });
  }

  if (active) {
    return {
      label: 'Deactivate',
      icon: 'ban-outline',
      isDestructive: true,
      disabledReason,
      onPress: deactivateStaff,
    };
  }
  return {
    label: 'Reactivate',
    icon: 'refresh',
    disabledReason,
    onPress: () => run({ id, active: true }, { successMessage: 'Access restored' }),
  };
}
