import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Connects `component` (a TextField by default) to the form value `name`. A change also revalidates `pairedName`. */
export function FormField({ name, pairedName, component: Component = TextField, ...props }) {
  const { field, fieldState } = useController({ name, rules: { deps: pairedName } });
  return (
    <Component
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
