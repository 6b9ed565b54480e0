import { canEditContentItem } from '@batchslate/functions/domain/content';
import { ReorderableList } from '../../components/ReorderableList';
import { Screen } from '../../components/Screen';
import { useDocument, useDocuments } from '../../hooks/useDocuments';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useCurrentStaff } from '../../hooks/useSession';
import { ContentRow } from './ContentRow';

export function TopicContentScreen({ courseId, topicId }) {
  const staff = useCurrentStaff();
  const createRouteAction = useRouteAction();
  const topic = useDocument('curriculum', { courseId }, topicId);
  const content = useDocuments('topicContent', { topicId });
  return (
    <Screen title={topic.document?.title ?? 'Topic'} subtitle="Videos and documents">
      <ReorderableList
        queries={[topic, content]}
        documents={content.documents}
        moveCommand="moveContentItem"
        canMoveItem={(item) => canEditContentItem(staff, item)}
        empty={{ icon: 'play-circle-outline', message: 'No videos or documents in this topic yet.' }}
        addAction={createRouteAction('Add item', 'add', 'ContentForm', { topicId })}
        renderItem={(item, moveProps) => <ContentRow item={item} {...moveProps} />}
      />
    </Screen>
  );
}
