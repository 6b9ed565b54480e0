import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatCount } from '@batchslate/functions/domain/text';
import { LAYOUT } from '../constants/theme';
import { useIsOnline } from '../hooks/useSession';
import { useOutboxStore } from '../stores/outboxStore';
import { useSessionStore } from '../stores/sessionStore';
import { OfflineLine, StatusLine } from './StatusLine';

/** Reports the connection, unsent saves and changes of access. Renders nothing when all is well. */
export function SyncBanner({ hidesUnsentSaves, style }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const notice = useSessionStore((state) => state.notice);
  const waitingCount = useOutboxStore(({ saves, isAnswerLate }) =>
    hidesUnsentSaves || (isOnline && !isAnswerLate) ? 0 : saves.length,
  );
  const rejectedCount = useOutboxStore(({ saves }) =>
    hidesUnsentSaves ? 0 : saves.filter((save) => save.rejection).length,
  );
  if (isOnline && !notice && rejectedCount + waitingCount === 0) return null;

  const openUnsentSaves = () => navigation.navigate('UnsentWork');
  return (
    <View style={[LAYOUT.tightStack, style]}>
      {!isOnline && <OfflineLine />}
      {rejectedCount > 0 && (
        <StatusLine
          tone="error"
          icon="alert-circle-outline"
          message={`${formatCount(rejectedCount, 'save')} could not be stored`}
          onPress={openUnsentSaves}
        />
      )}
      {rejectedCount === 0 && waitingCount > 0 && (
        <StatusLine
          tone="info"
          icon="sync-outline"
          message={`${formatCount(waitingCount, 'save')} waiting to sync`}
          onPress={openUnsentSaves}
        />
      )}
      {notice && (
        <StatusLine
          tone="info"
          icon="information-circle-outline"
          message={notice}
          trailingIcon="close"
          onPress={() => useSessionStore.setState({ notice: null })}
        />
      )}
    </View>
  );
}
