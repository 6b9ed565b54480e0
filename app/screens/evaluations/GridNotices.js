import { useNavigation } from '@react-navigation/native';
import { StatusLine } from '../../components/StatusLine';
import { useStoredDocuments } from '../../hooks/useDocuments';
import { useOutboxStore } from '../../stores/outboxStore';
import { getSheetQuery } from './sheetKeys';

/** The grid works without the saved scores; a row that turns out to exist becomes a conflict. */
export function LoadProblem({ sheet }) {
  const { status, retry } = useStoredDocuments(...getSheetQuery(sheet));
  if (status === 'error') {
    return (
      <StatusLine
        tone="error"
        icon="alert-circle-outline"
        message="Saved scores could not be loaded. Retry"
        trailingIcon="refresh"
        onPress={retry}
      />
    );
  }
  if (status !== 'unavailable') return null;
  return (
    <StatusLine
      tone="info"
      icon="information-circle-outline"
      message="Scores saved earlier are not on this phone yet. You can mark anyway."
    />
  );
}

export function RejectedTestEdit({ sheet }) {
  const navigation = useNavigation();
  const save = useOutboxStore(({ saves }) =>
    saves.find(({ rejection, input }) => rejection && input.id === sheet.id),
  );
  if (!save) return null;
  return (
    <StatusLine
      tone="error"
      icon="alert-circle-outline"
      message={`Your change to this test was not stored: ${save.rejection.message}`}
      onPress={() => navigation.navigate(save.route.name, save.route.params)}
    />
  );
}
