import { useHasMediaStore } from '../../hooks/useMedia';
import { useImageUpload } from '../../hooks/useImageUpload';
import { useOfflineReason } from '../../hooks/useSession';
import { ButtonRow } from '../ButtonRow';
import { LabelButton } from '../LabelButton';
import { MediaImage } from '../MediaImage';
import { ProgressLine } from '../ProgressLine';
import { Field } from './Field';
import { LinkField, NO_STORAGE_HINT } from './LinkField';

export function ImageField({ label, value, onChange, error }) {
  const upload = useImageUpload(onChange);
  const offlineReason = useOfflineReason();
  if (!useHasMediaStore()) {
    return <LinkField label={label} hint={NO_STORAGE_HINT} value={value} onChange={onChange} error={error} />;
  }

  return (
    <Field label={label} hint="A picture of up to 5 MB." error={upload.error ?? error}>
      {Boolean(value) && <MediaImage source={value} label={label} />}
      {upload.progress !== undefined && (
        <ProgressLine label={`Uploading ${upload.file.name}`} fraction={upload.progress} />
      )}
      <ButtonRow>
        {upload.error && upload.file && (
          <LabelButton label="Retry" disabledReason={offlineReason} onPress={upload.retry} />
        )}
        <LabelButton
          variant="secondary"
          icon="image-outline"
          label={value ? 'Change picture' : 'Choose picture'}
          disabledReason={offlineReason}
          onPress={upload.pickImage}
        />
        {Boolean(value) && (
          <LabelButton
            variant="secondary"
            label="Remove"
            accessibleLabel="Remove picture"
            onPress={upload.clearImage}
          />
        )}
      </ButtonRow>
    </Field>
  );
}
