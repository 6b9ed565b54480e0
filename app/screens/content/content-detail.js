import { getContentSource } from '@batchslate/functions/domain/content';
import { AppText } from '../../components/AppText';
import { BadgeRow } from '../../components/Badge';
import { DetailActions } from '../../components/DetailActions';
import { IconLine } from '../../components/IconLine';
import { Panel } from '../../components/Panel';
import { Screen, ScrollBody } from '../../components/Screen';
import { ScreenGate } from '../../components/ScreenGate';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDocument } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { formatStaffName } from '../../utils/formatText';
import { describeContentItem, getPublicationBadge } from './ContentRow';
import { ContentViewer } from './ContentViewer';
import { UploadStatus } from './UploadStatus';
import { useContentActions } from './useContentActions';

function ContentDetail({ item }) {
  const closeScreen = useCloseScreen();
  const batchesById = useDocumentsById('batches');
  const staffById = useDocumentsById('staff');
  const actions = useContentActions(item, closeScreen);
  const source = getContentSource(item);
  return (
    <Screen
      title={item.title}
      subtitle={describeContentItem(item, batchesById)}
      actions={<DetailActions title={item.title} actions={actions} />}
    >
      <ScrollBody>
        <UploadStatus item={item} />
        {source && <ContentViewer type={item.type} source={source} />}
        <Panel>
          <BadgeRow badges={[getPublicationBadge(item)]} />
          {item.description !== '' && <AppText>{item.description}</AppText>}
          <IconLine icon="attach-outline">{item.fileName ?? source}</IconLine>
          <IconLine icon="person-outline">{`Added by ${formatStaffName(staffById, item.createdBy)}`}</IconLine>
        </Panel>
      </ScrollBody>
    </Screen>
  );
}

export function ContentDetailScreen({ topicId, itemId }) {
  const item = useDocument('topicContent', { topicId }, itemId);
  return (
    <ScreenGate title="Content" queries={[item]}>
      <ContentDetail item={item.document} />
    </ScreenGate>
  );
}
