import { useDocuments } from '../../hooks/useDocuments';
import { buildOptions } from '../../utils/options';
import { SelectField } from './SelectField';

/** Offers the active batches in the person's scope, and any archived one that is already chosen. */
export function BatchSelectField(props) {
  const chosenIds = [props.value].flat();
  const batches = useDocuments('batches').documents.filter(
    ({ id, status }) => status === 'active' || chosenIds.includes(id),
  );
  return <SelectField {...props} options={buildOptions(batches, 'name')} />;
}
