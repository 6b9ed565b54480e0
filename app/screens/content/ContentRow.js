import { useNavigation } from '@react-navigation/native';
import { formatFileSize } from '@batchslate/functions/domain/media';
import { ActionMenu } from '../../components/ActionMenu';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useDocumentsById } from '../../hooks/useLookups';
import { capitalize, formatNames, joinDetails } from '../../utils/formatText';
import { UploadStatus } from './UploadStatus';
import { useContentActions } from './useContentActions';

export function getPublicationBadge({ published }) {
  return published ? { label: 'Published', tone: 'success' } : { label: 'Draft' };
}

export function describeContentItem({ type, sizeBytes, batchIds }, batchesById) {
  return joinDetails(
    capitalize(type),
    sizeBytes > 0 && formatFileSize(sizeBytes),
    formatNames(batchIds, batchesById),
  );
}

export function ContentRow({ item, dragHandle, moveActions = [] }) {
  const navigation = useNavigation();
  const batchesById = useDocumentsById('batches');
  const actions = useContentActions(item);
  return (
    <ListRow
      title={item.title}
      detail={describeContentItem(item, batchesById)}
      badges={[getPublicationBadge(item)]}
      leading={<Avatar id={item.type} icon={item.type === 'video' ? 'play' : 'document-text'} />}
      trailing={
        <>
          {dragHandle}
          <ActionMenu title={item.title} actions={[...moveActions, ...actions]} />
        </>
      }
      onPress={() => navigation.navigate('ContentDetail', { topicId: item.topicId, itemId: item.id })}
    >
      <UploadStatus item={item} />
    </ListRow>
  );
}
