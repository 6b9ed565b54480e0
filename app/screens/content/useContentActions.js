import { canEditContentItem, getContentSource } from '@batchslate/functions/domain/content';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useCurrentStaff } from '../../hooks/useSession';
import { pickUpload } from '../../services/files/pickFiles';
import {
  buildContentSave,
  forgetFailedUpload,
  getUploadDraftKey,
  uploadContentFile,
} from '../../services/saves/contentUploads';
import { useDraftStore } from '../../stores/draftStore';
import { useUploadStore } from '../../stores/uploadStore';

function findPublishBlocker(item) {
  if (!getContentSource(item)) return 'Upload the file first';
  return item.batchIds.length === 0 ? 'Choose its batches first' : null;
}

export function useContentActions(item, onDeleted) {
  const createRouteAction = useRouteAction();
  const command = useCommand('saveContentItem');
  const deleteAction = useDeleteAction('deleteContentItem', {
    record: item,
    name: item.title,
    fileKey: item.fileKey,
    onDeleted() {
      forgetFailedUpload(item.id);
      onDeleted?.();
    },
  });
  if (!canEditContentItem(useCurrentStaff(), item)) return [];

  const label = item.published ? 'Unpublish' : 'Publish';
  return [
    createRouteAction('Edit', 'create-outline', 'ContentForm', { topicId: item.topicId, itemId: item.id }),
    {
      label,
      icon: item.published ? 'eye-off-outline' : 'eye-outline',
      disabledReason: command.disabledReason ?? findPublishBlocker(item),
      onPress: () =>
        command.run(buildContentSave(item, { published: !item.published }), { successMessage: `${label}ed` }),
    },
    deleteAction,
  ];
}

/** Returns the upload state of `item`. After a restart the file is gone, so a retry asks for it again. */
export function useContentUpload(item) {
  const upload = useUploadStore((uploads) => uploads[item.id]);
  const draft = useDraftStore(({ draftsByKey }) => draftsByKey[getUploadDraftKey(item.id)]);
  const action = useAction();
  const canRetry = canEditContentItem(useCurrentStaff(), item);

  async function retryUpload() {
    const file = upload?.file ?? (await pickUpload(item.type));
    if (file) uploadContentFile(item, upload ?? { file, shouldPublish: Boolean(draft?.data.shouldPublish) });
  }
  return {
    progress: upload && !upload.hasFailed ? upload.progress : null,
    hasFailed: upload ? upload.hasFailed : Boolean(draft) || !getContentSource(item),
    retry: canRetry && (() => action.run(retryUpload)),
  };
}
