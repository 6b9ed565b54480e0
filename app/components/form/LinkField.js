import { TextField } from './TextField';

export const NO_STORAGE_HINT = 'File storage is not connected, so give an https link instead of a file.';

export function LinkField(props) {
  return (
    <TextField
      icon="link-outline"
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
