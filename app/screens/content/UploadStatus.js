import { LabelButton } from '../../components/LabelButton';
import { Notice } from '../../components/Notice';
import { ProgressLine } from '../../components/ProgressLine';
import { useOfflineReason } from '../../hooks/useSession';
import { useContentUpload } from './useContentActions';

export function UploadStatus({ item }) {
  const { progress, hasFailed, retry } = useContentUpload(item);
  const offlineReason = useOfflineReason();
  if (progress !== null) {
    return <ProgressLine label={`Uploading, ${Math.round(progress * 100)}%`} fraction={progress} />;
  }
  if (!hasFailed) return null;
  return (
    <Notice title="The upload did not finish">
      {retry && <LabelButton variant="plain" label="Retry" disabledReason={offlineReason} onPress={retry} />}
    </Notice>
  );
}
