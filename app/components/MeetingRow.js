import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { COLORS } from '../constants/colors';
import { useDocumentsById } from '../hooks/useLookups';
import { formatNames, joinDetails } from '../utils/formatText';
import { formatTime } from '../utils/formatTimes';
import { AppText, MutedText } from './AppText';
import { Badge } from './Badge';
import { ListRow } from './ListRow';

export function MeetingRow({ meeting, badge }) {
  const navigation = useNavigation();
  const staffById = useDocumentsById('staff');
  return (
    <ListRow
      title={meeting.batchName}
      detail={joinDetails(meeting.room, formatNames(meeting.instructorIds, staffById))}
      leading={
        <View>
          <AppText variant="strong" color={COLORS.primary}>
            {formatTime(meeting.startTime)}
          </AppText>
          <MutedText>{formatTime(meeting.endTime)}</MutedText>
        </View>
      }
      trailing={badge && <Badge {...badge} />}
      onPress={() => navigation.navigate('BatchDetail', { batchId: meeting.batchId })}
    />
  );
}
