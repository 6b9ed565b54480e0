import { sortByText } from '@batchslate/functions/domain/collections';
import { RecordList } from '../../components/RecordList';
import { useDocuments } from '../../hooks/useDocuments';
import { useRouteAction } from '../../hooks/useRouteAction';
import { usePermission } from '../../hooks/useSession';
import { ContentRow } from './ContentRow';

export function BatchContentList({ batchId }) {
  const content = useDocuments('batchContent', { batchId });
  const canAdd = usePermission('manageContent');
  const createRouteAction = useRouteAction();
  return (
    <RecordList
      queries={[content]}
      items={sortByText(content.documents, 'title')}
      empty={{ icon: 'play-circle-outline', message: 'No videos or documents for this batch yet.' }}
      addAction={canAdd && createRouteAction('Add content', 'add', 'Content')}
      renderItem={(item) => <ContentRow key={item.id} item={item} />}
    />
  );
}
