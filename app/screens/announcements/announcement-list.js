import { canAnnounceTo } from '@batchslate/functions/domain/permissions';
import { formatCount } from '@batchslate/functions/domain/text';
import { AppText, MutedText } from '../../components/AppText';
import { BadgeRow } from '../../components/Badge';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useCommand } from '../../hooks/useCommand';
import { usePagedDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useCurrentStaff } from '../../hooks/useSession';
import { formatStaffName, joinDetails } from '../../utils/formatText';
import { useDescribeAnnouncement } from './useDescribeAnnouncement';

function getDeliveryBadge({ status, recipientCount }) {
  if (status === 'sent') {
    return { label: `Sent to ${formatCount(recipientCount, 'recipient')}`, tone: 'success' };
  }
  return status === 'failed' ? { label: 'Failed', tone: 'error' } : { label: 'Queued', tone: 'warning' };
}

function AnnouncementRow({ announcement }) {
  const { id, title, body, status, isPushed, sentBy } = announcement;
  const describeAnnouncement = useDescribeAnnouncement();
  const staffById = useDocumentsById('staff');
  const canRetry = canAnnounceTo(useCurrentStaff(), announcement);
  const retry = useCommand('retryAnnouncement');
  return (
    <ListRow
      title={title}
      detail={joinDetails(describeAnnouncement(announcement), formatStaffName(staffById, sentBy))}
    >
      <AppText>{body}</AppText>
      <BadgeRow badges={[getDeliveryBadge(announcement)]} />
      {status === 'sent' && !isPushed && <MutedText>Sent in app only – push is not connected</MutedText>}
      {status === 'failed' && canRetry && (
        <LabelButton
          variant="secondary"
          label="Retry"
          disabledReason={retry.disabledReason}
          isBusy={retry.isRunning}
          onPress={() => retry.run({ id })}
        />
      )}
    </ListRow>
  );
}

export function AnnouncementListScreen() {
  const announcements = usePagedDocuments('announcements');
  const createRouteAction = useRouteAction();
  return (
    <Screen title="Announcements" subtitle="Newest first">
      <RecordList
        queries={[announcements]}
        items={announcements.documents}
        onEndReached={announcements.loadMore}
        empty={{ icon: 'megaphone-outline', message: 'No announcements yet.' }}
        addAction={createRouteAction('Add announcement', 'add', 'AnnouncementForm')}
        renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
      />
    </Screen>
  );
}
