import { answerConfirmation, useConfirmationStore } from '../stores/confirmationStore';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive } = request;
  const action = {
    label: confirmLabel,
    variant: isDestructive ? 'destructive' : 'primary',
    onPress: () => answerConfirmation(true),
  };
  return (
    <Dialog title={title} action={action} closeLabel={cancelLabel} onClose={() => answerConfirmation(false)}>
      <AppText>{message}</AppText>
    </Dialog>
  );
}
