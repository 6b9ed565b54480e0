import { useCommand } from './useCommand';
import { usePermission } from './useSession';

/** Returns the menu action that deletes `record` after a confirmation, or null if the role may not. */
export function useDeleteAction(commandName, { record, name, fileKey, onDeleted }) {
  const command = useCommand(commandName);
  const canDelete = usePermission('deleteRecords');
  if (!canDelete || !record) return null;

  async function deleteRecord() {
    const isDeleted = await command.run(
      { id: record.id },
      {
        confirmation: {
          title: `Delete ${name}?`,
          message: 'This cannot be undone.',
          confirmLabel: 'Delete',
          isDestructive: true,
        },
        successMessage: 'Deleted',
        obsoleteFileKeys: [fileKey],
      },
    );
    if (isDeleted) onDeleted?.();
  }
  const disabledReason = command.disabledReason ?? (record.isWaiting ? 'Waiting to sync' : null);
  return {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    disabledReason,
    onPress: deleteRecord,
  };
}
