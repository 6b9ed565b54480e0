import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Connects `component` (a TextField by default) to the form value `name`. */
export function FormField({ name, component: Component = TextField, ...props }) {
  const { field, fieldState } = useController({ name });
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
