import { useDocuments } from '../../hooks/useDocuments';
import { buildOptions } from '../../utils/options';
import { SelectField } from './SelectField';

/** Offers the active batches in the person's scope, and whatever is already chosen, so that it can be taken off. */
export function BatchSelectField(props) {
  const chosenIds = [props.value].flat().filter(Boolean);
  const { documents, status: queryStatus } = useDocuments('batches');
  const batches = documents.filter(({ id, status }) => status === 'active' || chosenIds.includes(id));
  const unknownOptions = chosenIds
    .filter((chosenId) => queryStatus === 'ready' && !batches.some(({ id }) => id === chosenId))
    .map((value) => ({
      value,
      label: 'Unavailable batch',
      detail: 'It was deleted, or is not one of yours',
    }));
  return <SelectField {...props} options={[...unknownOptions, ...buildOptions(batches, 'name')]} />;
}
