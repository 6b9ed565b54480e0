import { findSeatBlocker } from '@batchslate/functions/domain/requests';
import { OptionPicker } from '../../components/OptionPicker';
import { useDocumentsById } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useBatchFilter } from '../../hooks/useSharedFilters';

/** Chooses a batch that has a free seat. */
export function SeatPicker({ excludedBatchIds = [], onChoose, onClose }) {
  const batchesById = useDocumentsById('batches');
  const newBatchAction = useRouteAction()('New batch', 'add', 'BatchForm');
  const options = useBatchFilter()
    .options.filter(({ value }) => !excludedBatchIds.includes(value))
    .map((option) => ({ ...option, disabledReason: findSeatBlocker(batchesById.get(option.value)) }));
  return (
    <OptionPicker
      title="Add to which batch?"
      options={options}
      action={options.length === 0 && newBatchAction}
      onPressOption={onChoose}
      onClose={onClose}
    />
  );
}
