import { useMemo, useState } from 'react';
import { moveBefore, sortByOrder } from '@batchslate/functions/domain/ordering';
import { useCommand } from './useCommand';

/** Returns `documents` in order. A move shows at once, until the listener delivers it or it fails. */
export function useReordering(documents, commandName) {
  const command = useCommand(commandName);
  const [pending, setPending] = useState(null);
  const items = useMemo(
    () => (pending?.documents === documents ? pending.items : sortByOrder(documents)),
    [documents, pending],
  );

  async function moveItem(fromIndex, toIndex) {
    if (fromIndex === toIndex) return;
    const { id } = items[fromIndex];
    const move = { id, beforeId: items.filter((item) => item.id !== id)[toIndex]?.id ?? null };
    setPending({ documents, items: moveBefore(items, move) });
    if (!(await command.run(move))) setPending(null);
  }
  return {
    items,
    moveItem,
    disabledReason: command.disabledReason ?? (command.isRunning ? 'Saving the order' : null),
  };
}
