import { DateTimeInput } from './DateTimeInput';
import { Field } from './Field';

function DateTimeField({ mode, label, accessibleLabel = label, value, onChange, error }) {
  return (
    <Field label={label} error={error}>
      <DateTimeInput mode={mode} label={accessibleLabel} value={value} onChange={onChange} error={error} />
    </Field>
  );
}

/** `value` is YYYY-MM-DD. */
export function DateField(props) {
  return <DateTimeField mode="date" {...props} />;
}

/** `value` is HH:mm. */
export function TimeField(props) {
  return <DateTimeField mode="time" {...props} />;
}
