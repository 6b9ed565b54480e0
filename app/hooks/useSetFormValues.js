import { useFormContext, useFormState } from 'react-hook-form';

/** Returns a function that sets several form values, and validates again while errors are shown. */
export function useSetFormValues() {
  const { setValue, trigger } = useFormContext();
  const { errors } = useFormState();
  return (values) => {
    for (const [name, value] of Object.entries(values)) setValue(name, value);
    if (Object.keys(errors).length > 0) trigger();
  };
}
