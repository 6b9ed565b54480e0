import { setStringAsync } from 'expo-clipboard';
import Papa from 'papaparse';
import { listMembers } from '@batchslate/functions/domain/rosters';
import { NumberBadge } from '../../components/Badge';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { joinDetails } from '../../utils/formatText';
import { escapeFormula } from '../../utils/formulaEscaping';
import { showSuccessToast } from '../../utils/toasts';
import { useUnsentEntries } from './useSheetStore';

const COPIED_FIELDS = ['roll', 'name', 'score', 'creative', 'mcq', 'remark'];

async function copyRows(rows) {
  const data = rows.map((row) => COPIED_FIELDS.map((field) => escapeFormula(row[field])));
  await setStringAsync(Papa.unparse({ fields: COPIED_FIELDS, data }, { delimiter: '\t' }));
  showSuccessToast('Scores copied');
}

/** Stands in for the grid of a test that was deleted or moved, so that what was typed can be rescued. */
export function MissingSheet({ sheet, roster }) {
  const entries = useUnsentEntries(sheet);
  const rows = listMembers(roster.members)
    .filter(({ id }) => entries[id])
    .map((member) => ({ ...member, ...entries[member.id] }));
  const hasRows = rows.length > 0;
  return (
    <Screen
      title="Scores"
      hidesUnsentSaves
      footer={
        hasRows && <LabelButton icon="copy-outline" label="Copy scores" onPress={() => copyRows(rows)} />
      }
    >
      <RecordList
        queries={[]}
        items={rows}
        header={
          hasRows && (
            <Notice
              title="This test was deleted or moved"
              lines={['These scores are only on this phone. Copy them, then paste them into another test.']}
            />
          )
        }
        empty={{ icon: 'help-circle-outline', message: 'This test was deleted or moved to another batch.' }}
        renderItem={({ roll, name, score, creative, mcq, remark }) => (
          <ListRow
            title={name}
            leading={<NumberBadge value={roll} />}
            detail={joinDetails(score, creative && `CQ ${creative}`, mcq && `MCQ ${mcq}`, remark)}
          />
        )}
      />
    </Screen>
  );
}
