import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';

export function SegmentedField({ label, labels, value, onChange, error }) {
  return (
    <Field label={label} error={error}>
      <SegmentedControl isInput label={label} labels={labels} value={value} onChange={onChange} />
    </Field>
  );
}
