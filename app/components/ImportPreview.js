import { groupBy, splitIntoChunks } from '@batchslate/functions/domain/collections';
import { formatNumber } from '@batchslate/functions/domain/text';
import { joinDetails } from '../utils/formatText';
import { listColumnIndexes } from '../utils/tableColumns';
import { AppText } from './AppText';
import { Badge, BadgeRow } from './Badge';
import { FieldPair } from './form/Field';
import { SelectField } from './form/SelectField';
import { SwitchField } from './form/SwitchField';
import { TextField } from './form/TextField';
import { LabelButton } from './LabelButton';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { Panel } from './Panel';
import { RecordList } from './RecordList';

export const REFUSED_BADGE = { label: 'Refused', tone: 'error' };

function ColumnFields({
  importer: { table, columns, setColumn, skipsFirstRow, setSkipsFirstRow },
  columnLabels,
}) {
  const options = [
    { value: null, label: 'Not used' },
    ...listColumnIndexes(table).map((index) => ({
      value: index,
      label: table.header?.[index] || `Column ${index + 1}`,
      detail: table.rows[0]?.cells[index],
    })),
  ];
  return (
    <Panel>
      <AppText variant="strong">Columns</AppText>
      {splitIntoChunks(Object.entries(columnLabels), 2).map((pair) => (
        <FieldPair key={pair[0][0]}>
          {pair.map(([field, label]) => (
            <SelectField
              key={field}
              label={label}
              options={options}
              value={columns[field]}
              onChange={(index) => setColumn(field, index)}
            />
          ))}
        </FieldPair>
      ))}
      {(skipsFirstRow || !table.header) && (
        <SwitchField label="The first row holds headings" value={skipsFirstRow} onChange={setSkipsFirstRow} />
      )}
    </Panel>
  );
}

/**
 * The source, columns and outcome of an import. `importer` comes from useTableImport, and
 * each of `rows` is `{ rowNumber, name, detail, badge }`. Refused rows are listed first.
 */
export function ImportPreview({ importer, columnLabels, hint, rows, problems }) {
  const tableProblem = importer.error ?? problems.find(({ rowNumber }) => rowNumber === null)?.message;
  const problemRows = tableProblem
    ? []
    : problems.map((problem) => ({ ...problem, detail: problem.message, badge: REFUSED_BADGE }));
  const isRefused = (row) => Number(row.badge === REFUSED_BADGE);
  const items = [...problemRows, ...rows]
    .map((row) => ({ ...row, id: String(row.rowNumber) }))
    .sort((first, second) => isRefused(second) - isRefused(first));
  const totals = [...groupBy(items, ({ badge }) => badge)].map(([badge, group]) => ({
    ...badge,
    label: `${formatNumber(group.length)} ${badge.label.toLowerCase()}`,
  }));

  const header = (
    <>
      <TextField
        label="Paste cells"
        multiline
        autoCorrect={false}
        value={importer.pastedText}
        onChange={importer.pasteText}
      />
      <LabelButton
        variant="secondary"
        icon="document-attach-outline"
        label={importer.fileName ?? 'Or pick a CSV file'}
        onPress={importer.pickFile}
      />
      {tableProblem && <Notice tone="error" title={tableProblem} />}
      {importer.table && <ColumnFields importer={importer} columnLabels={columnLabels} />}
      <BadgeRow badges={totals} />
    </>
  );
  return (
    <RecordList
      queries={[]}
      items={items}
      header={header}
      empty={{ icon: 'grid-outline', message: hint }}
      renderItem={({ rowNumber, name, detail, badge }) => (
        <ListRow
          title={name || `Row ${rowNumber}`}
          detail={joinDetails(name && badge === REFUSED_BADGE && `Row ${rowNumber}`, detail)}
          trailing={<Badge {...badge} />}
        />
      )}
    />
  );
}
