import { useNavigation } from '@react-navigation/native';
import { MutedText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { QueryGate } from '../../components/QueryGate';
import { useDocuments } from '../../hooks/useDocuments';
import { useDescribeAnnouncement } from '../announcements/useDescribeAnnouncement';

export function LatestAnnouncements() {
  const navigation = useNavigation();
  const announcements = useDocuments('announcements', { limit: 5 });
  const describeAnnouncement = useDescribeAnnouncement();
  if (announcements.documents.length === 0) {
    return (
      <Panel>
        <QueryGate queries={[announcements]}>
          <MutedText>No announcements yet.</MutedText>
        </QueryGate>
      </Panel>
    );
  }
  return announcements.documents.map((announcement) => (
    <ListRow
      key={announcement.id}
      title={announcement.title}
      detail={describeAnnouncement(announcement)}
      onPress={() => navigation.navigate('Announcements')}
    />
  ));
}
